import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChallengeButton } from '@/components/pk/ChallengeButton';
import { Row } from '@/components/ui/Row';
import { ResultShareButtons } from '@/components/videos/ResultShareButtons';
import { SPACING } from '@/constants/theme';
import type { SessionRecord } from '@/core/schemas/session';

/** Result's secondary buttons. */
export function ResultActions({ record }: { record: SessionRecord }): ReactElement {
  return (
    <Row gap="sm" align="stretch">
      <ResultShareButtons record={record} style={styles.action} />
      <ChallengeButton record={record} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm } });
