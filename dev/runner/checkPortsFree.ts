import { connect } from 'node:net';

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect({ port, host: 'localhost', autoSelectFamily: true });
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

/** Throws an error that names every busy port of `portsByService`. */
export async function checkPortsFree(portsByService: Record<string, number>): Promise<void> {
  const errorMessages: string[] = [];
  for (const [service, port] of Object.entries(portsByService)) {
    if (await isPortInUse(port)) errorMessages.push(`Port ${port} (${service}) is in use.`);
  }
  if (errorMessages.length > 0) {
    throw new Error(
      `${errorMessages.join('\n')}\nStop the program that uses it, such as another \`npm run dev\`.`,
    );
  }
}
