import type { ReactElement, ReactNode } from 'react';

import { PlayerSection } from '@/components/compete/PlayerSection';
import { ListGroup } from '@/components/ui/ListGroup';
import { ARENA_RULES_VERSION, type RoomSummary } from '@/core/arena/room';

import { RoomRow } from './RoomRow';

interface RoomListProps {
  title: string;
  rooms: readonly RoomSummary[];
  isJoined?: boolean;
  /** Without it, an empty list has no header either. */
  emptyState?: ReactNode;
}

export function RoomList({ title, rooms, isJoined = false, emptyState }: RoomListProps): ReactElement | null {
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
