import {
  addDays,
  suggestPackagePrices,
  type AvailabilityRule,
  type BlockRecord,
  type InstructorPrices,
  type LondonDate,
} from '@kerbside/core';
import { loadGazetteer } from '../../server/src/postcodes/bundled-data.ts';
import type { ResolvedLocation } from '../../server/src/postcodes/gazetteer.ts';
import { WEEKLY_HOURS, type InstructorDetails } from './instructor-list.ts';
import { DEMO_LOGINS } from './logins.ts';
import { createId, createPicker, random } from './random.ts';
import { FIRST_NAMES, LAST_NAMES, STREET_NAMES } from './wording.ts';

interface DemoPerson {
  id: string;
  name: string;
  email: string;
  phone: string;
}

export interface DemoPlace extends ResolvedLocation {
  id: string;
  learnerId: string;
  label: string;
  address: string;
}

export interface DemoLearner extends DemoPerson {
  hasProvisionalLicence: boolean;
  defaultPlace: DemoPlace;
}

export interface DemoInstructor extends DemoPerson, InstructorDetails, InstructorPrices {
  verifyStatus: 'verified' | 'pending_review';
  badgeNumber: string;
  badgeExpiry: LondonDate;
  base: ResolvedLocation;
  rules: AvailabilityRule[];
  blocks: BlockRecord[];
}

function locateExactPostcode(postcode: string): ResolvedLocation {
  const location = loadGazetteer().locatePostcode({ postcode });
  if (location.approximate) throw new Error(`Postcode ${postcode} is not in the table`);
  return location;
}

/** Creates and collects the demo's users and places. */
export class People {
  readonly instructors: DemoInstructor[] = [];
  readonly learners: DemoLearner[] = [];
  readonly places: DemoPlace[] = [];
  private readonly pickName = createPicker(
    FIRST_NAMES.flatMap((firstName) => LAST_NAMES.map((lastName) => `${firstName} ${lastName}`)),
  );

  addInstructor(details: InstructorDetails, today: LondonDate): void {
    const pricePerHourPence = details.poundsPerHour * 100;
    this.instructors.push({
      ...details,
      ...this.createPerson(details.name),
      verifyStatus: details.name === DEMO_LOGINS.applicant.name ? 'pending_review' : 'verified',
      badgeNumber: String(410_000 + this.instructors.length * 1_237),
      badgeExpiry: addDays(
        today,
        details.sponsorSchool ? 150 : random.number.int({ min: 200, max: 1000 }),
      ),
      base: locateExactPostcode(details.postcode),
      pricePerHourPence,
      packagePrices: suggestPackagePrices(pricePerHourPence),
      rules: WEEKLY_HOURS[details.hours],
      blocks: [],
    });
  }

  getInstructor(name: string): DemoInstructor {
    const instructor = this.instructors.find((candidate) => candidate.name === name);
    if (!instructor) throw new Error(`instructors.csv has no row with name=${name}`);
    return instructor;
  }

  addLearner(postcode: string, name = this.pickName(), placeLabel = 'Home'): DemoLearner {
    const person = this.createPerson(name);
    const defaultPlace = this.addPlace(person.id, placeLabel, postcode);
    const learner = { ...person, hasProvisionalLicence: true, defaultPlace };
    this.learners.push(learner);
    return learner;
  }

  addPlace(learnerId: string, label: string, postcode: string): DemoPlace {
    const address = `${random.number.int({ min: 1, max: 90 })} ${random.helpers.arrayElement(STREET_NAMES)}`;
    const place = {
      id: createId(),
      learnerId,
      label,
      address,
      ...locateExactPostcode(postcode),
    };
    this.places.push(place);
    return place;
  }

  private createPerson(name: string): DemoPerson {
    const index = this.instructors.length + this.learners.length;
    const login = Object.values(DEMO_LOGINS).find((candidate) => candidate.name === name);
    const mailbox = name
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[^a-z ]/g, '')
      .replaceAll(' ', '.');
    return {
      id: createId(),
      name,
      email: login?.email ?? `${mailbox}@example.com`,
      // Ofcom reserves 07700 900000 to 900999 for fiction.
      phone: `+447700900${String(100 + index)}`,
    };
  }
}
