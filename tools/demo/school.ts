import { seedGrades } from './grades';
import { seedGroups, type Classes } from './groups';
import { seedMaterials, type Materials } from './materials';
import { seedMessages } from './messages';
import { seedPeople, type People } from './people';
import { seedSchedule } from './schedule';
import { seedWall } from './wall';

export type School = People & Classes & Materials;

/** Fills an empty server through its API. */
export async function seedSchool(address: string): Promise<School> {
  const people = await seedPeople(address);
  const classes = await seedGroups(people);
  const school = { ...people, ...classes, ...(await seedMaterials(classes)) };
  await seedWall(school);
  await seedMessages(school);
  await seedSchedule(school);
  await seedGrades(school);
  return school;
}
