import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/constants/theme';
import { getOutdoorCadencePerMin, type OutdoorRunState } from '@/core/activities/outdoorRun/rules';
import { formatClock } from '@/core/session/formatClock';
import { useSessionValue } from '@/hooks/activity/useSessionValue';
import { formatNumber } from '@/lib/format';
import type { SessionController } from '@/lib/session/sessionController';

import { RunFigures } from './RunFigures';

/** The width that the clock may take on the narrowest phone, and the width of a character in ems. */
const CLOCK = { maxWidth: 320, characterWidth: 0.64, maxFontSize: 104 };

export function RunDashboard({
  controller,
}: {
  controller: SessionController<OutdoorRunState>;
}): ReactElement {
  const { t } = useTranslation();
  const { phase, total, timerSec } = useStore(controller.snapshotStore);
  const countdownSec = useSessionValue(controller, (session) =>
    Math.ceil(session.countdownRemainingMs / 1000),
  );
  const distanceM = useSessionValue(controller, ({ state }) => state.odometer.distanceM);
  const cadencePerMin = useSessionValue(controller, ({ state, elapsedMs }) =>
    getOutdoorCadencePerMin(state, elapsedMs),
  );
  const clockText = phase === 'countdown' ? String(countdownSec) : formatClock(timerSec);
  const fontSize = Math.min(CLOCK.maxFontSize, CLOCK.maxWidth / (clockText.length * CLOCK.characterWidth));

  return (
    <>
      <View style={styles.clock}>
        <Pill
          tone={phase === 'running' ? 'success' : 'warning'}
          label={t(`running.outdoorRun.phases.${phase}`)}
        />
        <Text
          variant="display"
          allowFontScaling={false}
          style={[styles.digits, { fontSize }]}
          testID="run-time"
        >
          {clockText}
        </Text>
      </View>
      <Card accessible tint={TINTS.orange} style={styles.steps}>
        <Text variant="overline">{t('running.steps')}</Text>
        <Text variant="hero" style={styles.digits} testID="run-steps">
          {formatNumber(total)}
        </Text>
      </Card>
      <RunFigures distanceM={distanceM} cadencePerMin={phase === 'running' ? cadencePerMin : 0} />
    </>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  steps: { alignItems: 'center', gap: 0 },
  digits: { fontVariant: ['tabular-nums'] },
});
