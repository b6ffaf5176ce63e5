import type { Tags } from '../osm/readExtract';

export interface Category {
  /** What people call this kind of place, in English and Spanish. */
  words: string[];
  /** How likely a taxi is wanted to it, from 0 to 3. */
  prominence: number;
  /** How it is named on the map, if at all. */
  label?: 'park' | 'landmark';
}

const CATEGORIES: [tags: string, words: string, prominence: number, label?: Category['label']][] = [
  ['aeroway=aerodrome', 'airport,aeropuerto', 0.7, 'landmark'],
  ['amenity=bus_station', 'bus station,bus terminal,terminal de omnibus,estacion de autobuses', 2.2, 'landmark'],
  ['railway=station', 'train station,railway station,estacion de tren', 1.6, 'landmark'],
  ['amenity=ferry_terminal', 'ferry terminal,ferry,port,puerto', 1.6, 'landmark'],
  ['amenity=hospital', 'hospital', 1.6, 'landmark'],
  ['shop=mall', 'mall,shopping,shopping centre,centro comercial', 1.8, 'landmark'],
  ['leisure=stadium', 'stadium,estadio', 1.4, 'landmark'],
  ['amenity=university amenity=college', 'university,universidad', 1.2, 'landmark'],
  ['tourism=museum', 'museum,museo', 1.1, 'landmark'],
  ['amenity=theatre', 'theatre,teatro', 1.2, 'landmark'],
  ['place=island', 'island,isla', 2],
  ['place=square', 'square,plaza', 1.8, 'park'],
  ['natural=beach', 'beach,playa', 1.3, 'park'],
  ['leisure=park leisure=garden landuse=recreation_ground', 'park,parque', 0.7, 'park'],
  ['landuse=cemetery', 'cemetery,cementerio', 0.9, 'park'],
  ['tourism=zoo', 'zoo,zoologico', 1.2, 'landmark'],
  ['amenity=marketplace', 'market,mercado', 1, 'landmark'],
  ['amenity=townhall', 'town hall,city hall,ayuntamiento,intendencia', 1.1, 'landmark'],
  ['tourism=attraction historic=castle historic=fort', 'attraction,atraccion', 1.1, 'landmark'],
  ['tourism=hotel tourism=hostel tourism=guest_house', 'hotel', 1],
  ['amenity=cinema', 'cinema,cine', 0.9],
  ['amenity=casino', 'casino', 0.9],
  ['amenity=clinic amenity=doctors', 'clinic,clinica', 0.7],
  ['amenity=embassy office=diplomatic', 'embassy,embajada', 0.6],
  ['amenity=police', 'police,policia,comisaria', 0.5],
  ['amenity=library', 'library,biblioteca', 0.5],
  ['amenity=school', 'school,escuela,colegio', 0.4],
  ['amenity=place_of_worship', 'church,iglesia', 0.4],
  ['shop=supermarket', 'supermarket,supermercado', 0.4],
  ['amenity=restaurant amenity=fast_food', 'restaurant,restaurante', 0.4],
  ['amenity=bar amenity=pub amenity=nightclub', 'bar,pub', 0.4],
  ['amenity=cafe', 'cafe,coffee,cafeteria', 0.3],
  ['amenity=pharmacy', 'pharmacy,chemist,farmacia', 0.3],
  ['amenity=bank', 'bank,banco', 0.3],
  ['amenity=atm', 'atm,cash machine,cajero', 0],
  ['amenity=fuel', 'petrol station,gas station,gasolinera,estacion de servicio', 0.2],
  ['amenity=post_office', 'post office,correo', 0.3],
  ['amenity=dentist', 'dentist,dentista', 0.2],
  ['leisure=fitness_centre leisure=sports_centre', 'gym,gimnasio', 0.4],
  ['shop=bakery', 'bakery,panaderia', 0.2],
  ['highway=bus_stop public_transport=platform', 'bus stop,parada', -0.8],
];

const RULES = CATEGORIES.flatMap(([tags, words, prominence, label]) =>
  tags.split(' ').map((tag) => {
    const [key, value] = tag.split('=') as [string, string];
    return { key, value, category: { words: words.split(','), prominence, label } };
  }),
);

const OTHER_PLACE: Category = { words: [], prominence: 0.1 };
const PLACE_KEYS =
  'amenity shop tourism leisure office craft healthcare historic building landuse man_made place'.split(' ');

/** Undefined for things that nobody takes a taxi to. */
export function categoryOf(tags: Tags): Category | undefined {
  const rule = RULES.find(({ key, value }) => tags[key] === value);
  if (rule) return rule.category;
  if (/^(country|state|region|islet|sea)$/.test(tags.place ?? '')) return undefined;
  const isPlace = PLACE_KEYS.some((key) => tags[key]) || /^(bay|cape|peak)$/.test(tags.natural ?? '');
  return isPlace ? OTHER_PLACE : undefined;
}

export function settlementKindOf({ place }: Tags): 'city' | 'town' | 'district' | undefined {
  if (place === 'city' || place === 'town') return place;
  return /^(village|hamlet|borough|suburb|quarter|neighbourhood)$/.test(place ?? '') ? 'district' : undefined;
}
