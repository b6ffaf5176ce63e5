import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { place } from '@shared/contract/fields';
import { distanceKm } from '@shared/geo';

import { MONTEVIDEO } from '../../../demo/montevideo';
import { PLAZA, TERMINAL } from '../../../demo/testing/actors';
import { groupBy } from '../lists';
import { loadCity } from '../loadCity';
import { referenceSearches, searchMisses } from '../testing/accuracy';
import { sketchCity, STREET } from '../testing/sketch';
import { typedQueries } from '../testing/typedQueries';

const AIRPORT_TERMINAL = { lat: -34.8378, lng: -56.0181 };

const montevideo = await loadCity(MONTEVIDEO);

describe('in Montevideo', () => {
  it('gets the first hit right for 95% of the reference searches', () => {
    const queries = referenceSearches();
    expect(searchMisses(montevideo, queries).length / queries.length).toBeLessThanOrEqual(0.05);
  });

  it('does as well on fresh queries of each kind', async () => {
    const queries = await typedQueries(MONTEVIDEO.file, { perKind: 100, seed: 7 });
    expect(queries).toHaveLength(1200);
    for (const [kind, ofKind] of groupBy(queries, (query) => query.kind)) {
      expect(searchMisses(montevideo, ofKind).length, kind).toBeLessThanOrEqual(5);
    }
  });

  it.each([
    ['Bv. Artigas 1825', 'Bulevar General Artigas 1825'],
    ['gral flores 3000', 'Avenida General Flores 3000'],
    ['L. A. de Herrera 1290', 'Avenida Luis Alberto de Herrera 1290'],
    ['1234 18 de julio', 'Avenida 18 de Julio 1234'],
    ['dieciocho de julio 1234', 'Avenida 18 de Julio 1234'],
    ['18 de julio', 'Avenida 18 de Julio'],
    ['2953 av ita', 'Avenida Italia 2953'],
    ['cardal n° 03342', 'Cardal 3342'],
    ['Cardal 3342 piso 2 apto 5B, Montevideo, Uruguay', 'Cardal 3342'],
    ['Bvar España 2500', 'Bulevar España 2502'],
    ['ejido y colonia', 'Ejido & Colonia'],
    ['Ejido esq. Colonia', 'Ejido & Colonia'],
    ['ejido / colonia', 'Ejido & Colonia'],
    ['corner of Ejido and Colonia', 'Ejido & Colonia'],
    ['18 y ejido', 'Avenida 18 de Julio & Ejido'],
    ['ejido 1234 esquina soriano', 'Ejido 1234'],
    ['calle 4', 'Calle 4'],
    ['lieo 69', 'Liceo 69'],
    ['Pasaje B, Pablo Estramín', 'Pasaje B'],
    ['pocitos', 'Pocitos'],
    ['tres cruces', 'Terminal Tres Cruces'],
    ['plaza indep', 'Plaza Independencia'],
    ['teatrosolis', 'Teatro Solís'],
  ])('"%s" finds %s, and so does the label that it gets', (query, name) => {
    const { label } = montevideo.search(query)[0]!;
    expect(label.split(', ')[0]).toBe(name);
    expect(montevideo.search(label)[0]?.label).toBe(label);
  });

  it.each(['airport', 'AEROPUERTO', 'aerop', 'airpot', 'montevideo airport', 'MVD'])(
    '"%s" is the terminal',
    (query) => {
      expect(distanceKm(montevideo.search(query)[0]!, AIRPORT_TERMINAL)).toBeLessThan(0.25);
    },
  );

  it.each([PLAZA, TERMINAL])('finds a kind of place near $label', (near) => {
    expect(distanceKm(montevideo.search('pharmacy', near)[0]!, near)).toBeLessThan(0.5);
  });

  it.each(['', '  ,', '🚕', 'zzzzqq', 'x'.repeat(5000)])('finds nothing for nonsense %#', (query) => {
    expect(montevideo.search(query)).toEqual([]);
  });

  it('answers any text with a few places that can be booked and told apart', () => {
    const word = fc.constantFrom('y', 'de', 'av', 'san', 'c', '18', '9'.repeat(30), 'constructor', '__proto__', '(.*');
    const words = fc.array(fc.oneof(word, fc.string({ unit: 'binary' }))).map((list) => list.join(' '));
    const answers = fc.property(words, (query) => {
      const labels = montevideo.search(query).map((hit) => place.parse(hit).label);
      expect(labels).toEqual([...new Set(labels)].slice(0, 8));
    });
    fc.assert(answers, { seed: 1, numRuns: 300 });
  });

  it.each([
    ['Cardal 3342, Unión', { lat: -34.883685, lng: -56.143329 }],
    ['Plaza Independencia, Ciudad Vieja', PLAZA],
    ['Terminal Tres Cruces', TERMINAL],
    ['Aeropuerto Internacional de Carrasco', AIRPORT_TERMINAL],
    ['Rambla República del Perú, Pocitos', { lat: -34.9125, lng: -56.145 }],
  ])('names a pin %s, and leaves it where it is', (label, { lat, lng }) => {
    expect(montevideo.reverse({ lat, lng })).toMatchObject({ label: expect.stringContaining(label), lat, lng });
  });
});

describe('in two towns with the same street', () => {
  const apart = ' '.repeat(30);
  const street = { ...STREET, name: "Saint Paul's Street" };
  const house = (number: string) => ({ 'addr:street': street.name, 'addr:housenumber': number });
  const twoTowns = () =>
    sketchCity({
      map: [`H    ${apart}Z`, `a   b${apart}c   d`, ' 123'],
      ways: { ab: street, bc: STREET, cd: street },
      nodes: {
        H: { place: 'town', name: 'Il-Ħamrun' },
        Z: { place: 'town', name: 'Ħaż-Żebbuġ', 'name:en': 'Olive Town' },
        1: house('10'),
        2: house('41'),
        3: house('44'),
      },
    });

  it('finds a town without its special letters, and by its other names', async () => {
    const city = await twoTowns();
    expect(city.search('hamrun')[0]?.label).toMatch(/^Il-Ħamrun/);
    expect(city.search('zebbug')[0]?.label).toMatch(/^Ħaż-Żebbuġ/);
    expect(city.search('olive town')[0]?.label).toMatch(/^Ħaż-Żebbuġ/);
  });

  it('tells the twins apart, and puts the nearer first unless a town is named', async () => {
    const city = await twoTowns();
    const labels = (query: string, near: string) => city.search(query, city.at(near)).map(({ label }) => label);
    const twins = ["Saint Paul's Street, Il-Ħamrun", "Saint Paul's Street, Ħaż-Żebbuġ"];
    expect(labels('st pauls st', 'a')).toEqual(twins);
    expect(labels('st pauls st', 'd')).toEqual(twins.toReversed());
    expect(labels('st pauls st zebbug', 'a')).toEqual([twins[1]]);
  });

  it('falls back to a neighbour on the same side of the street', async () => {
    const city = await twoTowns();
    expect(city.search('42 St Pauls', city.at('a'))[0]?.label).toBe("Saint Paul's Street 44, Il-Ħamrun");
  });
});
