import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_STAR_ART } from '@/assets/art/party';
import { STAR_ART } from '@/assets/art/pickups';
import { Artwork } from '@/components/ui/Artwork';
import { Row } from '@/components/ui/Row';
import { MAX_STAGE_STARS } from '@/core/activities/party/progress';

export function StarRating({ stars, size }: { stars: number; size: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('party.starsOutOf', { stars, maximum: MAX_STAGE_STARS })}
    >
      {Array.from({ length: MAX_STAGE_STARS }, (_, index) => (
        <Artwork key={index} art={index < stars ? STAR_ART : EMPTY_STAR_ART} size={size} />
      ))}
    </Row>
  );
}
