import type { ModelSummary } from '@/core/api/generated';

/**
 * The right half of a plan view, nose up, as SVG paths. The centerline is x = 0 and the nose is
 * y = 0. `outlines` are filled, in drawing order; `details` are lines.
 */
export type AircraftShape = { span: number; length: number; outlines: string[]; details: string[] };

export type Configuration = ModelSummary['configuration'];

function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1 0`;
  return `M${centerX} ${centerY - radius}${arc} ${2 * radius}${arc} ${-2 * radius}Z`;
}

export const aircraftShapes: Record<Configuration, AircraftShape> = {
  high_wing_single: {
    span: 100,
    length: 76,
    outlines: [
      'M0 60.5 14.5 63.2Q16.2 63.6 16.2 65.4V68.6Q16.2 70.2 14.6 70.4L3 72 0 68',
      'M0 0Q1.5 1 1.6 3.6 4 4 4.3 7L5 17V31L1.3 64 0 76',
      'M0 16.5H23L47.5 18Q50 18.3 50 21V28.2L23 31.5H0',
    ],
    details: [
      'M1.6 2.8H9.5',
      'M0 11Q4 11.2 4.8 15',
      'M6 28H23L47 25.6M23 28V31.5',
      'M0 38Q3 38 4 35',
      'M2 67.4H16',
    ],
  },
  low_wing_single: {
    span: 100,
    length: 74,
    outlines: [
      'M0 19.5 12 21.5 47 24Q50 24.4 50 27.5V32L0 36.5',
      'M0 61.5 16.5 64.2Q18.2 64.6 18.2 66.4V70L2.6 71 0 68',
      'M0 0Q1.6 1 1.8 3.8 4.2 4.4 4.7 8 6.2 20 5.6 31 4.8 42 2.2 54L1.2 66 0 74',
    ],
    details: [
      'M1.8 3H9.5',
      'M0 14.5Q3.8 14.8 4 20L3.7 32Q3.2 37 0 37.5M0 20.5H4',
      'M7 32.6 47 29.8M29 31V33.8',
      'M2 68H18',
    ],
  },
  propeller_twin: {
    span: 100,
    length: 80,
    outlines: [
      'M0 24.5 20 26 47.5 28.2Q50 28.6 50 31V35.5L0 42',
      'M0 66 18 70Q19.6 70.4 19.6 72V75.6L2.6 77 0 74',
      'M16.5 10.5Q18 11.6 18 14 20 14.6 20 19V31Q19.4 38 16.5 42 13.6 38 13 31V19Q13 14.6 15 14 15 11.6 16.5 10.5Z',
      'M0 0Q4.6 3.5 5.2 20V40Q4.6 52 1.6 68L0 80',
    ],
    details: [
      'M8 13.2H25',
      'M0 15.5Q3.6 15.8 4.2 21 2.4 19.8 0 19.8',
      'M21 36.4 47 33.6',
      'M2 74H19.4',
    ],
  },
  business_jet: {
    span: 96,
    length: 94,
    outlines: [
      'M0 34 8 37.5 46 53Q48 54 48 56V60L17 53.5H0',
      'M7 56H12.4Q13.8 62 11.8 72H7.8Q5.8 62 7 56Z',
      'M0 0Q4.8 4.5 5.5 20V60H7V68H4.6L1.4 84 0 90',
      'M0 79.5 17 88.5Q18.2 89.2 18.2 90.6V94L0 89.5',
    ],
    details: ['M0 10.5Q3.4 11 4.2 16.5 2.4 14.6 0 14.5', 'M7 50.6H17.5L44 56.8'],
  },
  airliner: {
    span: 92,
    length: 100,
    outlines: [
      'M11.2 32H16.8Q17.8 37 16 44H12Q10.2 37 11.2 32Z',
      'M0 34 5 36.5 44.5 58.5Q46 59.5 46 61V64.5L15 55H0',
      'M0 84 17.5 96Q18.5 96.8 18.5 98V100L0 95',
      'M0 0Q4.4 3 4.8 15V74Q4.4 86 0.9 98H0',
    ],
    details: ['M0 5Q2.4 5.2 3 8', 'M6 52H15.5L41 60.8', 'M0 80V97'],
  },
  helicopter: {
    span: 80,
    length: 100,
    outlines: [
      'M10.4 24Q11.2 22 12 24V53H10.4Z',
      'M0 82H9.5V86.5H0',
      'M0 17Q7.4 18 7.8 33 8 47 2.4 57L1 97 0 100',
      'M-1 39 27.2 10.8 29.2 12.8 1 41Z',
      'M1 39 29.2 67.2 27.2 69.2-1 41Z',
      'M0 37a3 3 0 0 1 0 6',
    ],
    details: ['M0 0a40 40 0 0 1 0 80', 'M0 28Q4 28 7 26.5', 'M7.8 34H10.4M6 48H10.4'],
  },
  glider: {
    span: 100,
    length: 46,
    outlines: [
      'M0 13.5 30 13.9 48.8 15.4Q50 15.6 50 17.6L30 18.8 0 19.8',
      'M0 0Q2.4 2 2.4 11 2.2 20 1 27L0.6 43 0 46',
      'M0 41 8.4 42Q9.2 42.2 9.2 44.4L0 45',
    ],
    details: ['M0 4Q1.5 4.6 1.5 9 1.4 12 0 12.4'],
  },
  // From the side: from above, a balloon is only a circle.
  balloon: {
    span: 74,
    length: 100,
    outlines: ['M0 0C22 0 37 15 37 34 37 52 18 66 8 81H0', 'M0 90H6.5L5.5 100H0'],
    details: [
      'M0 0C15 2 25 16 25 34 25 52 12 66 5.4 81',
      'M0 0C6 4 9 16 9 34 9 52 4.4 66 2 81',
      'M7.4 81 5.6 90',
    ],
  },
  drone: {
    span: 100,
    length: 96,
    outlines: [
      'M4 38 29 18 32 22 8 46Z',
      'M4 58 29 78 32 74 8 50Z',
      createCirclePath(30, 20, 4.5),
      createCirclePath(30, 76, 4.5),
      'M0 27Q9 27 10 38V58Q9 69 0 69',
    ],
    details: [
      createCirclePath(30, 20, 20),
      createCirclePath(30, 76, 20),
      'M18 6 42 34M18 90 42 62',
      'M0 44H5V60H0',
    ],
  },
  unknown: {
    span: 92,
    length: 84,
    outlines: [
      'M0 0Q5 2 5.4 14V26L44 38Q46 38.8 46 41V47L5.2 43.5 3 68 16 74.5Q17 75 17 76.5V81L2 79.5 0 84',
    ],
    details: [],
  },
};
