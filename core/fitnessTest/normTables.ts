import type { NormSource, TestItem } from '@/core/schemas/fitnessTest';

export type Sex = 'male' | 'female';

/** `male` and `female` hold the lowest values for A, B and C; a source may cover only one of them. */
export interface NormRow extends Partial<Record<Sex, [number, number, number]>> {
  source: NormSource;
  /** In years, inclusive. */
  ages: [number, number];
  /** This cell is interpolated between its neighbours instead of being read from the source. */
  interpolatedSex?: Sex;
}

function assignSource(source: NormSource, rows: Omit<NormRow, 'source'>[]): NormRow[] {
  return rows.map((row) => ({ ...row, source }));
}

/** Repetitions in one minute, or centimetres. Where two rows cover an age, the earlier one applies. */
export const NORM_TABLES: Record<TestItem, readonly NormRow[]> = {
  rope: assignSource('chinaStudents', [
    { ages: [6, 6], male: [99, 87, 17], female: [103, 87, 17] },
    { ages: [7, 7], male: [107, 95, 25], female: [113, 97, 27] },
    { ages: [8, 8], male: [116, 104, 34], female: [125, 109, 39] },
    { ages: [9, 9], male: [127, 115, 45], female: [135, 119, 49] },
    { ages: [10, 10], male: [138, 126, 56], female: [144, 128, 58] },
    { ages: [11, 11], male: [147, 135, 65], female: [152, 136, 66] },
  ]),
  'sit-up': [
    ...assignSource('chinaStudents', [
      { ages: [8, 8], male: [42, 36, 16], female: [42, 36, 16] },
      { ages: [9, 9], male: [43, 37, 17], female: [43, 37, 17] },
      { ages: [10, 10], male: [44, 38, 18], female: [44, 38, 18] },
      { ages: [11, 11], male: [45, 39, 19], female: [45, 39, 19] },
      { ages: [12, 12], female: [46, 40, 20] },
      { ages: [13, 13], female: [47, 41, 21] },
      { ages: [14, 14], female: [48, 42, 22] },
      { ages: [15, 15], female: [49, 43, 23] },
      { ages: [16, 16], female: [50, 44, 24] },
      { ages: [17, 17], female: [51, 45, 25] },
      { ages: [18, 19], female: [52, 46, 26] },
      { ages: [20, 21], female: [53, 47, 27] },
    ]),
    ...assignSource('fitnessTesting', [
      { ages: [18, 25], male: [50, 44, 35], female: [44, 37, 29] },
      { ages: [26, 35], male: [46, 40, 31], female: [40, 33, 25] },
      { ages: [36, 45], male: [42, 35, 27], female: [34, 27, 19] },
      { ages: [46, 55], male: [36, 29, 22], female: [28, 22, 14] },
      { ages: [56, 65], male: [32, 25, 17], female: [25, 18, 10] },
      { ages: [66, Infinity], male: [29, 22, 15], female: [24, 17, 11] },
    ]),
  ],
  'long-jump': [
    ...assignSource('chinaStudents', [
      { ages: [12, 12], male: [211, 195, 155], female: [184, 170, 140] },
      { ages: [13, 13], male: [226, 210, 170], female: [188, 174, 144] },
      { ages: [14, 14], male: [240, 225, 185], female: [190, 176, 146] },
      { ages: [15, 15], male: [250, 235, 195], female: [192, 178, 148] },
      { ages: [16, 16], male: [255, 240, 200], female: [193, 179, 149] },
      { ages: [17, 17], male: [260, 245, 205], female: [194, 180, 150] },
      { ages: [18, 19], male: [263, 248, 208], female: [195, 181, 151] },
      { ages: [20, 21], male: [265, 250, 210], female: [196, 182, 152] },
    ]),
    ...assignSource('japanDerived', [
      { ages: [6, 6], male: [128, 119, 102], female: [120, 110, 95] },
      { ages: [7, 7], male: [141, 132, 110], female: [132, 123, 102] },
      { ages: [8, 8], male: [151, 140, 117], female: [142, 131, 109] },
      { ages: [9, 9], male: [160, 150, 127], female: [152, 140, 118] },
      { ages: [10, 10], male: [170, 159, 133], female: [161, 150, 124] },
      { ages: [11, 11], male: [178, 166, 140], female: [169, 158, 131] },
      { ages: [20, 24], male: [240, 227, 195], female: [184, 173, 143] },
      { ages: [25, 29], male: [238, 225, 192], female: [182, 172, 140] },
      { ages: [30, 34], male: [238, 223, 190], female: [182, 170, 138] },
      { ages: [35, 39], male: [236, 221, 190], female: [180, 168, 138] },
      { ages: [40, 44], male: [232, 216, 185], female: [177, 164, 133] },
      { ages: [45, 49], male: [225, 212, 177], female: [172, 160, 126] },
      { ages: [50, 54], male: [219, 202, 171], female: [166, 150, 120] },
      { ages: [55, 59], male: [212, 195, 162], female: [160, 143, 113] },
      { ages: [60, 64], male: [202, 185, 152], female: [150, 133, 106] },
    ]),
  ],
  'sit-and-reach': [
    ...assignSource('chinaStudents', [
      { ages: [6, 6], male: [13, 11, 0], female: [16, 13.4, 2.4] },
      { ages: [7, 7], male: [13.2, 10.6, -0.4], female: [16.3, 13.3, 2.3] },
      { ages: [8, 8], male: [13.4, 10.2, -0.8], female: [16.6, 13.2, 2.2] },
      { ages: [9, 9], male: [13.6, 9.8, -2.2], female: [16.9, 13.1, 2.1] },
      { ages: [10, 10], male: [13.8, 9.4, -2.6], female: [17.2, 13, 2] },
      { ages: [11, 11], male: [14, 9, -4], female: [17.5, 12.9, 1.9] },
      { ages: [12, 12], male: [14.2, 10.4, -2.6], female: [18.4, 15, 2] },
      { ages: [13, 13], male: [15.8, 11.6, -1.4], female: [19.3, 15.9, 2.9] },
      { ages: [14, 14], male: [17.8, 13.8, -0.2], female: [20.1, 16.7, 3.7] },
      { ages: [15, 15], male: [19.4, 15, 1], female: [20.8, 17.4, 4.4] },
      { ages: [16, 16], male: [20.5, 16.1, 2.1], female: [21.4, 18, 5] },
      { ages: [17, 17], male: [21, 17.2, 3.2], female: [21.9, 18.5, 5.5] },
      { ages: [18, 19], male: [21.3, 17.7, 3.7], female: [22.2, 19, 6] },
      { ages: [20, 21], male: [21.5, 18.2, 4.2], female: [22.4, 19.5, 6.5] },
    ]),
    ...assignSource('chinaAdults', [
      { ages: [20, 24], male: [20.1, 14.2, 9], female: [20.2, 14.4, 9.5] },
      { ages: [25, 29], male: [19.7, 13.5, 7.9], female: [19.7, 14, 8.3] },
      { ages: [30, 34], male: [18.3, 12, 6.5], female: [19.2, 13.4, 8] },
      { ages: [35, 39], male: [17.1, 10.8, 5], female: [18.6, 12.7, 7.3], interpolatedSex: 'female' },
      { ages: [40, 44], male: [16.2, 10, 4], female: [17.9, 12, 6.6] },
      { ages: [45, 49], male: [15.9, 9.2, 3.3], female: [17.9, 11.9, 6.2] },
      { ages: [50, 54], male: [14.8, 8, 2.2], female: [17.9, 11.5, 6] },
      { ages: [55, 59], male: [13.8, 7.3, 1.8], female: [17.7, 11.2, 5.8] },
    ]),
  ],
};
