import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RecordingToggle } from '@/components/videos/RecordingToggle';
import { TIMED_TARGETS_SEC, type SessionMode } from '@/core/schemas/session';
import type { SessionSettings } from '@/core/session/types';
import type { SessionController } from '@/lib/session/sessionController';
import type { SetupChoices } from '@/lib/session/setupOptions';

import { CountTargetSheet } from './CountTargetSheet';

const DEFAULT_COUNT_TARGET = 100;

export interface SetupOptionsProps {
  controller: SessionController;
  fixedSettings: Partial<SessionSettings>;
  onChange(changes: SetupChoices): void;
}

/** A number is a timed mode's duration in seconds. */
type ModeOption = { value: SessionMode | number; label: string };

export function SetupOptions({ controller, fixedSettings, onChange }: SetupOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const { settings, definition } = controller.session;
  const countTarget = settings.mode === 'count' ? settings.target : undefined;
  const modeOptions = definition.modes.flatMap((mode): ModeOption[] => {
    if (mode === 'timed')
      return TIMED_TARGETS_SEC.map((value) => ({ value, label: t('common.seconds', { value }) }));
    return [
      {
        value: mode,
        label: mode === 'count' && countTarget ? `× ${countTarget}` : t(`activity.modes.${mode}`),
      },
    ];
  });

  function selectMode(value: ModeOption['value']): void {
    if (typeof value === 'number') return onChange({ mode: 'timed', target: value });
    if (value !== 'count') return onChange({ mode: value, target: 0 });
    controller.dispatchInput({ type: 'holdStart', durationMs: Infinity });
    setIsEditingTarget(true);
  }

  function closeTargetSheet(changes: SetupChoices): void {
    setIsEditingTarget(false);
    onChange(changes);
  }

  return (
    <>
      {fixedSettings.mode === undefined && modeOptions.length > 1 && (
        <SegmentedControl
          label={t('activity.setup.mode')}
          options={modeOptions}
          value={settings.mode === 'timed' ? settings.target : settings.mode}
          onChange={selectMode}
        />
      )}
      {fixedSettings.variant === undefined && definition.variants.length > 1 && (
        <SegmentedControl
          label={t('activity.setup.variant')}
          options={definition.variants.map((value) => ({
            value,
            label: t(`${definition.textKey}.variants.${value}`),
          }))}
          value={settings.variant}
          onChange={(variant) => onChange({ variant })}
        />
      )}
      {fixedSettings.playerMode === undefined && definition.playerModes.length > 1 && (
        <SegmentedControl
          label={t('activity.setup.players')}
          options={definition.playerModes.map((value) => ({
            value,
            label: t(`activity.playerModes.${value}`),
          }))}
          value={settings.playerMode}
          onChange={(playerMode) => onChange({ playerMode })}
        />
      )}
      <RecordingToggle controller={controller} />
      {isEditingTarget && (
        <CountTargetSheet
          initialTarget={countTarget ?? DEFAULT_COUNT_TARGET}
          onSubmit={(target) => closeTargetSheet({ mode: 'count', target })}
          onClose={() => closeTargetSheet({})}
        />
      )}
    </>
  );
}
