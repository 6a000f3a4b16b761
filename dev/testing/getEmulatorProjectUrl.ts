import { LOOPBACK_HOST, PORTS } from '@/dev/ports';

export function getEmulatorProjectUrl(projectId: string): string {
  return `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}`;
}
