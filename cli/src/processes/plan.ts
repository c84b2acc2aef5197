const USUAL_CONNECTIONS = 20;
const FEWEST_CONNECTIONS = 12;

export interface ProcessPlan {
  processes: number;
  connectionsEach: number;
}

/** By default half the cores, since PostgreSQL often needs the rest, as far as the connections go round. */
export function planProcesses(
  asked: { processes?: number | undefined; connections?: number | undefined },
  machine: { cores: number; connectionsOnOffer: number },
): ProcessPlan {
  const budget = asked.connections ?? Math.max(machine.connectionsOnOffer, USUAL_CONNECTIONS);
  const affordable = Math.max(Math.floor(budget / USUAL_CONNECTIONS), 1);
  const processes = asked.processes ?? Math.min(Math.ceil(machine.cores / 2), affordable);
  const share = Math.floor(budget / processes);
  if (share < FEWEST_CONNECTIONS)
    throw new Error(
      `PROCESSES is ${processes}, which needs DATABASE_CONNECTIONS of ${processes * FEWEST_CONNECTIONS} or more, and not ${budget}.`,
    );
  return { processes, connectionsEach: asked.connections ? share : Math.min(share, USUAL_CONNECTIONS) };
}
