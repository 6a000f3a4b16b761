import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ByteBuffer } from 'flatbuffers';
import { expect, it, onTestFinished } from 'vitest';

import { hashToFraction } from '@/core/math/random';
import { createNodeRuntime } from '@/dev/pose/createNodeRuntime';

import { getElementPositions } from './flatBuffers';
import { ORIGINAL_MODEL_PATHS } from './generatePoseModels';
import { pruneModel } from './pruneModel';
import { MODEL, SUBGRAPH } from './tfliteSchema';

const originalModel = readFileSync(ORIGINAL_MODEL_PATHS.landmark);
const prunedModel = pruneModel(originalModel, 2);

function countOperators(model) {
  const buffer = new ByteBuffer(model);
  const [subgraphPosition] = getElementPositions(buffer, buffer.__indirect(0), MODEL.subgraphs);
  return getElementPositions(buffer, buffer.__indirect(subgraphPosition), SUBGRAPH.operators).length;
}

it('removes the operators of the unused outputs', () => {
  expect([originalModel, prunedModel].map(countOperators)).toEqual([305, 221]);
});

it('leaves the remaining outputs unchanged', () => {
  const runtime = createNodeRuntime();
  const directory = mkdtempSync(join(tmpdir(), 'pruned-model-'));
  onTestFinished(async () => {
    await runtime.terminate();
    rmSync(directory, { recursive: true });
  });
  const prunedPath = join(directory, 'model.tflite');
  writeFileSync(prunedPath, prunedModel);
  const input = new Float32Array(256 * 256 * 3).map((_, index) => hashToFraction(index));

  const [originalOutputs, prunedOutputs] = [ORIGINAL_MODEL_PATHS.landmark, prunedPath].map((modelPath) =>
    runtime
      .openModel(modelPath)
      .runSync([input.buffer])
      .map((buffer) => new Float32Array(buffer)),
  );

  expect(originalOutputs).toHaveLength(5);
  expect(prunedOutputs).toEqual(originalOutputs.slice(0, 2));
});
