import { LOOPBACK_HOST, PORTS } from '@/dev/ports';

export function getEmulatorProjectUrl(projectId) {
  return `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}`;
}
