import { writeFileSync } from 'node:fs';

import { COLORS } from '@/constants/theme';
import { DEMONSTRATIONS } from '@/core/fitness/demonstrations';
import { EXERCISE_NAMES } from '@/core/fitness/exercises';
import { DEFAULT_AVATAR } from '@/core/schemas/profile';
import { createNodeRenderer } from '@/dev/rendering/nodeRenderer';
import {
  DEMONSTRATION_BACKGROUND,
  drawDemonstration,
  drawDemonstrationStill,
} from '@/overlays/demonstration/drawDemonstration';

const USAGE = `Usage: npx tsx scripts/renderDemonstrations.ts <output.png> [name pattern]
Draws the still picture of each exercise, followed by frames of its loop.`;

const LOOP_FRACTIONS = [0, 0.25, 0.5, 0.77];
const COLUMN_COUNT = 3;
const FRAME = { x: 0, y: 22, width: 120, height: 120 };
const CELL = { width: (LOOP_FRACTIONS.length + 1) * FRAME.width + 24, height: FRAME.y + FRAME.height + 4 };

async function renderContactSheet(outputPath: string, namePattern = ''): Promise<void> {
  const names = EXERCISE_NAMES.filter((name) => new RegExp(namePattern).test(name));
  const size = {
    width: COLUMN_COUNT * CELL.width,
    height: Math.ceil(names.length / COLUMN_COUNT) * CELL.height,
  };
  const renderImage = await createNodeRenderer();
  const image = renderImage(size, (painter) => {
    painter.drawRect({ x: 0, y: 0, ...size }, DEMONSTRATION_BACKGROUND);
    names.forEach((name, index) => {
      const demonstration = DEMONSTRATIONS[name];
      const origin = {
        x: (index % COLUMN_COUNT) * CELL.width,
        y: Math.floor(index / COLUMN_COUNT) * CELL.height,
      };
      painter.withTransform(origin, () => {
        painter.drawText(name, { x: 6, y: 12 }, { size: 14, align: 'left', color: COLORS.textInverse });
        drawDemonstrationStill(painter, demonstration, FRAME, DEFAULT_AVATAR);
        LOOP_FRACTIONS.forEach((fraction, frameIndex) => {
          const rect = { ...FRAME, x: (frameIndex + 1) * FRAME.width };
          drawDemonstration(
            painter,
            demonstration,
            rect,
            DEFAULT_AVATAR,
            fraction * demonstration.animation.durationMs,
          );
        });
      });
    });
  });
  writeFileSync(outputPath, image.encodePng());
}

const [outputPath, namePattern] = process.argv.slice(2);

if (outputPath) {
  void renderContactSheet(outputPath, namePattern);
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
