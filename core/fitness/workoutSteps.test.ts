import { expect, test } from 'vitest';

import { parseCatalog } from '@/core/content/parseCatalog';

import { EXERCISES } from './exercises';
import { getDominantCategory, hasPremiumMove } from './routineProperties';
import { createWorkoutSteps, estimateWorkout } from './workoutSteps';

const { moves, routines, plans } = parseCatalog({}).catalog;
const createSequence = (moveIds, rounds = 1) => ({
  moves: moveIds.map((moveId) => ({ moveId, seconds: 30 })),
  rounds,
});
const getStepIds = (...parameters) =>
  createWorkoutSteps(createSequence(...parameters), moves).map(({ moveId }) => moveId);

test('rounds repeat, without the last rest and without unpublished moves', () => {
  expect(getStepIds(['rope', 'withdrawn', 'rest'], 2)).toEqual(['rope', 'rest', 'rope']);
  expect(getStepIds(['rest'])).toEqual([]);
});

test('a transition is added only to lie down, turn over or stand up without a rest', () => {
  expect(getStepIds(['toe-touch', 'squat', 'sit-up', 'leg-raise', 'plank', 'rest', 'squat'])).toEqual([
    'toe-touch',
    'squat',
    '_transition',
    'sit-up',
    'leg-raise',
    '_transition',
    'plank',
    'rest',
    'squat',
  ]);
});

test('the estimate includes transitions, and sums calories per move', () => {
  expect(estimateWorkout(createWorkoutSteps(createSequence(['rope', 'sit-up']), moves), 72)).toEqual({
    durationSec: 70,
    transitionDurationSec: 10,
    calories: expect.closeTo(((11 * 30 + 2 * 10 + 3.8 * 30) * 72) / 3600),
  });
});

test('a routine takes the category that lasts longest', () => {
  expect(
    getDominantCategory(createSequence(['rope', 'sit-up', 'plank', 'rest', 'rest', 'rest']), moves),
  ).toBe('core');
});

test('the catalogue has enough moves and plans, and no free plan needs a premium move', () => {
  expect(moves.length).toBeGreaterThan(32);
  expect(moves.filter(({ exercise }) => EXERCISES[exercise].detector).length).toBeGreaterThanOrEqual(16);
  expect(plans.filter(({ days }) => days >= 7 && days <= 28).length).toBeGreaterThanOrEqual(6);
  const freeRoutineIds = plans.flatMap(({ premium, routineIds }) => (premium ? [] : routineIds));
  expect(
    routines.filter((routine) => freeRoutineIds.includes(routine.id) && hasPremiumMove(routine, moves)),
  ).toEqual([]);
});

test.each([
  [2.3, ['seated-fold', 'quad-stretch']],
  [2.8, ['plank']],
  [3.8, ['push-up', 'sit-up', 'lunge']],
  [4.8, ['run-in-place']],
  [7.5, ['jumping-jack', 'burpee']],
  [11, ['rope', 'mountain-climber', 'squat-jump']],
])('the moves that the Compendium lists at %d MET have that value', (expectedMet, moveIds) => {
  for (const moveId of moveIds) expect(moves.find(({ id }) => id === moveId).met, moveId).toBe(expectedMet);
});

test.each([10, 20])('the %d-minute rope intervals last that long', (durationMin) => {
  const routine = routines.find(({ id }) => id === `rope-intervals-${durationMin}`);
  expect(estimateWorkout(createWorkoutSteps(routine, moves), 60).durationSec).toBe(durationMin * 60);
});
