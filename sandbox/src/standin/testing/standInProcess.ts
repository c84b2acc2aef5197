import { startStandIn } from '../standIn';

const { url, providers } = await startStandIn({ port: 0, stateDir: process.argv[2] });
process.send?.({ url, providers });
