/**
 * Torso paths are in hundredths of the body height, with the hip centre at the origin and the shoulders at
 * y = -30. Widths are in body heights.
 */
export interface BodyArt {
  torsoPath: string;
  shadowPath: string;
  /** Half the width of the torso's lower edge, in path units. */
  hipRadius: number;
  armWidth: number;
  legWidth: number;
  headScale: number;
}

export const TORSO_ART_LENGTH = 30;

export const BODY_ART = {
  athletic: {
    torsoPath:
      'M-5 -33.5H5Q13.5 -33 13 -25L10.4 -9L10.8 -2Q0 0.5 -10.8 -2L-10.4 -9L-13 -25Q-13.5 -33 -5 -33.5Z',
    shadowPath: 'M13 -25L10.4 -9L10.8 -2Q0 0.5 -10.8 -2Q7 -3 7.5 -10Q8 -20 13 -25Z',
    hipRadius: 10.6,
    armWidth: 0.064,
    legWidth: 0.086,
    headScale: 1,
  },
  slim: {
    torsoPath: 'M-4 -33H4Q12 -33 11 -26L8.4 -11L9.6 -2Q0 0.5 -9.6 -2L-8.4 -11L-11 -26Q-12 -33 -4 -33Z',
    shadowPath: 'M11 -26L8.4 -11L9.6 -2Q0 0.5 -9.6 -2Q6 -3 5.8 -11Q6 -20 11 -26Z',
    hipRadius: 9.5,
    armWidth: 0.05,
    legWidth: 0.068,
    headScale: 0.97,
  },
  curvy: {
    torsoPath:
      'M-4 -33H4Q11.5 -33 11.5 -27Q13 -21 9 -15Q8 -11 12 -2Q0 1 -12 -2Q-8 -11 -9 -15Q-13 -21 -11.5 -27Q-11.5 -33 -4 -33Z',
    shadowPath: 'M11.5 -27Q13 -21 9 -15Q8 -11 12 -2Q0 1 -12 -2Q7 -3 6 -11Q5 -18 11.5 -27Z',
    hipRadius: 11.8,
    armWidth: 0.055,
    legWidth: 0.09,
    headScale: 1,
  },
  sturdy: {
    torsoPath:
      'M-6 -34H6Q14 -33.5 14.5 -25Q18 -10 13.4 -1.5Q0 2.5 -13.4 -1.5Q-18 -10 -14.5 -25Q-14 -33.5 -6 -34Z',
    shadowPath: 'M14.5 -25Q18 -10 13.4 -1.5Q0 2.5 -13.4 -1.5Q13 -1 14.5 -25Z',
    hipRadius: 13,
    armWidth: 0.078,
    legWidth: 0.104,
    headScale: 1.04,
  },
  junior: {
    torsoPath: 'M-4 -33H4Q11.5 -33 11.2 -25L11.4 -1Q0 2 -11.4 -1L-11.2 -25Q-11.5 -33 -4 -33Z',
    shadowPath: 'M11.2 -25L11.4 -1Q0 2 -11.4 -1Q7.5 -2 8 -9Q8 -20 11.2 -25Z',
    hipRadius: 10.6,
    armWidth: 0.058,
    legWidth: 0.078,
    headScale: 1.22,
  },
} satisfies Record<string, BodyArt>;
