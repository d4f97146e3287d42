import { seedGroups, type Classes } from './groups';
import { seedMaterials, type Materials } from './materials';
import { seedPeople, type People } from './people';

export type School = People & Classes & Materials;

/** Fills an empty server through its API. */
export async function seedSchool(address: string): Promise<School> {
  const people = await seedPeople(address);
  const classes = await seedGroups(people);
  const school = { ...people, ...classes, ...(await seedMaterials(classes)) };
  return school;
}
