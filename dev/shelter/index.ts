import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { Refusal, sexes, sourceTypes, type Dog, type DogearApi } from '@dogear/domain';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';

const shelterDogSchema = z.object({
  name: z.string(),
  breed: z.string(),
  sex: z.enum(sexes),
  age: z.string(),
  color: z.string(),
  microchip: z.string(),
  intakeDate: z.string(),
  sourceType: z.enum(sourceTypes),
  sourceNotes: z.string(),
  moves: z.array(
    z.object({
      kind: z.enum(['Foster', 'Adoption', 'Reclaimed', 'Transfer']),
      on: z.string(),
      back: z.string().optional(),
      why: z.string().optional(),
    }),
  ),
});

/** A dog from a city shelter's public records, as its staff typed it. */
export type ShelterDog = z.infer<typeof shelterDogSchema>;

export function loadShelterDogs(): ShelterDog[] {
  const path = process.env.SHELTER_DOGS;
  if (!path) {
    throw new Error("Set SHELTER_DOGS to the path of the JSON file of a shelter's dogs.");
  }
  // npm runs a workspace's script in its own folder, and INIT_CWD is where the command was typed.
  const text = readFileSync(resolve(process.env.INIT_CWD ?? '.', path), 'utf8');
  return z.array(shelterDogSchema).parse(JSON.parse(text));
}

/** Takes a dog in as it was typed. If its chip is refused, it goes in without, and the reason is told. */
export async function takeInShelterDog(
  api: DogearApi,
  shelterDog: ShelterDog,
): Promise<{ dog: Dog; chipRefusal?: string }> {
  const dogId = randomUUID();
  const body = {
    ...omit(shelterDog, ['age', 'moves']),
    ageText: shelterDog.age,
    updatedAt: new Date().toISOString(),
  };
  try {
    return { dog: await api.call('finishIntake', { dogId, body }) };
  } catch (error) {
    const chipRefusal = error instanceof Refusal && error.fields?.microchip;
    if (!chipRefusal) throw error;
    const dog = await api.call('finishIntake', { dogId, body: { ...body, microchip: null } });
    return { dog, chipRefusal };
  }
}
