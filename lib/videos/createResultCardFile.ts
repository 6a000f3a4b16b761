import { t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { SessionRecord } from '@/core/schemas/session';
import { formatClock } from '@/core/session/formatClock';
import { formatDate, formatNumber } from '@/lib/format';
import { formatMainFigure } from '@/lib/history/formatMainFigure';
import { formatMode } from '@/lib/session/formatSession';
import type { Appearance } from '@/overlays/types';
import { drawResultCard, RESULT_CARD_SIZE, type ResultCard } from '@/overlays/video/drawResultCard';

import { renderPng } from './renderPng';
import type { MediaFile } from './types';

const PIXELS_PER_UNIT = 2;

export async function createResultCardFile(
  record: SessionRecord,
  appearance: Appearance,
): Promise<MediaFile> {
  const { textKey } = ACTIVITY_DEFINITIONS[record.activity];
  const figures = {
    time: formatClock(record.durationSec),
    calories: formatNumber(record.calories, 1),
    ...(record.maxCombo > 0 && { combo: formatNumber(record.maxCombo) }),
  };
  // The record of a competitive session holds the total of both players.
  const results = record.playerMode === 'competitive' ? record.playerResults : [record];
  const mainFigures = results.map((result) => formatMainFigure({ ...record, ...result }));
  const card: ResultCard = {
    appName: t('common.appName'),
    date: formatDate(record.localDate, 'long'),
    title: [t(`${textKey}.title`), formatMode(record)].filter(Boolean).join(' · '),
    value: mainFigures.map(({ value }) => value).join(' : '),
    unit: mainFigures[0].unit,
    figures: Object.entries(figures).map(([id, value]) => ({ label: t(`activity.figures.${id}`), value })),
    appearance,
  };
  const uri = await renderPng(
    { width: RESULT_CARD_SIZE.width * PIXELS_PER_UNIT, height: RESULT_CARD_SIZE.height * PIXELS_PER_UNIT },
    (painter) => painter.withTransform({ scale: PIXELS_PER_UNIT }, () => drawResultCard(painter, card)),
  );
  return { uri, name: `hopcade-${record.activity}-${record.localDate}.png`, mimeType: 'image/png' };
}
