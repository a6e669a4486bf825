/** The DVSA's 27 driving skills. Progress entries store the `id`, so an id must never change. */
export const SKILL_GROUPS = [
  {
    name: 'Basics',
    skills: [
      { id: 'legal_responsibilities', name: 'Legal responsibilities' },
      { id: 'safety_checks', name: 'Safety checks' },
      { id: 'cockpit_checks', name: 'Cockpit checks' },
      { id: 'security', name: 'Security' },
    ],
  },
  {
    name: 'Control and positioning',
    skills: [
      { id: 'controls_and_instruments', name: 'Controls and instruments' },
      { id: 'moving_away_and_stopping', name: 'Moving away and stopping' },
      { id: 'safe_positioning', name: 'Safe positioning' },
    ],
  },
  {
    name: 'Observation, signalling and planning',
    skills: [
      { id: 'mirrors', name: 'Mirrors' },
      { id: 'signals', name: 'Signals' },
      { id: 'anticipation_and_planning', name: 'Anticipation and planning' },
      { id: 'use_of_speed', name: 'Use of speed' },
      { id: 'other_traffic', name: 'Other traffic' },
      { id: 'fuel_efficient_driving', name: 'Fuel-efficient driving' },
    ],
  },
  {
    name: 'Junctions, roundabouts and crossings',
    skills: [
      { id: 'junctions', name: 'Junctions' },
      { id: 'roundabouts', name: 'Roundabouts' },
      { id: 'pedestrian_crossings', name: 'Pedestrian crossings' },
    ],
  },
  {
    name: 'Manoeuvres',
    skills: [
      { id: 'reversing', name: 'Reversing' },
      { id: 'turning_the_car_around', name: 'Turning the car around' },
      { id: 'parking', name: 'Parking' },
      { id: 'emergency_stop', name: 'Emergency stop' },
    ],
  },
  {
    name: 'Road types',
    skills: [
      { id: 'country_roads', name: 'Country roads' },
      { id: 'dual_carriageways', name: 'Dual carriageways' },
      { id: 'motorways', name: 'Motorways' },
    ],
  },
  {
    name: 'Driving conditions',
    skills: [
      { id: 'driving_in_the_dark', name: 'Driving in the dark' },
      { id: 'weather_conditions', name: 'Weather conditions' },
      { id: 'passengers_and_loads', name: 'Passengers and loads' },
    ],
  },
  {
    name: 'Following routes',
    skills: [{ id: 'independent_driving', name: 'Independent driving and using a sat nav' }],
  },
] as const;

export type SkillId = (typeof SKILL_GROUPS)[number]['skills'][number]['id'];

export interface Skill {
  id: SkillId;
  name: string;
}

export const SKILLS: readonly Skill[] = SKILL_GROUPS.flatMap<Skill>(({ skills }) => skills);

export const SKILL_LEVELS = [1, 2, 3, 4, 5] as const;
export type SkillLevel = (typeof SKILL_LEVELS)[number];

export const SKILL_LEVEL_LABELS: Record<SkillLevel, string> = {
  1: 'Introduced',
  2: 'Helped',
  3: 'Prompted',
  4: 'Independent',
  5: 'Reflection',
};

/** The lowest level at which a learner performs a skill unaided. */
export const UNAIDED_LEVEL: SkillLevel = 4;
