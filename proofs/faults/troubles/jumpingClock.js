// Loaded into a server, whose clock then jumps nine days ahead at each SIGUSR2, or back.
const JUMP_MS = 9 * 24 * 3600 * 1000;
const trueNow = Date.now;
let aheadMs = 0;

Date.now = () => trueNow() + aheadMs;
globalThis.Date = new Proxy(Date, {
  construct: (target, given, made) =>
    Reflect.construct(target, given.length > 0 ? given : [target.now()], made),
});
process.on('SIGUSR2', () => (aheadMs = JUMP_MS - aheadMs));
