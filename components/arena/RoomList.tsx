import { PlayerSection } from '@/components/compete/PlayerSection';
import { ListGroup } from '@/components/ui/ListGroup';
import { ARENA_RULES_VERSION } from '@/core/arena/room';

import { RoomRow } from './RoomRow';

export function RoomList({ title, rooms, isJoined = false, emptyState }) {
  const rows = rooms
    .filter(({ rulesVersion }) => rulesVersion === ARENA_RULES_VERSION)
    .map((summary) => <RoomRow key={summary.code} summary={summary} isJoined={isJoined} />);
  if (rows.length === 0 && !emptyState) return null;
  return (
    <PlayerSection title={title}>
      {rows.length > 0 ? <ListGroup>{rows}</ListGroup> : emptyState}
    </PlayerSection>
  );
}
