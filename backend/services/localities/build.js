// Joins the three data packages into one index. Run as a program, it writes the index to the path given.
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { distanceKm, hindiPlaceName, isInIndia } from '@cook/rules';
import { crediblePopulation, groupBy, locateAreas, nearbyFinder, townRadiusKm } from './geography.js';
import { otherNames } from './renamed.js';
import { encodeRow } from './rows.js';
import { readLargeCities, readOffices, readPinPoints, readTowns } from './sources.js';
import { soundOf, toWords } from './spelling.js';

const VILLAGE_POPULATION = 3000;
const LARGE_CITY_POPULATION = 1_500_000;
const INSTITUTION =
  /\b(office|court|college|school|hospital|institute|university|bhawan|bhavan|building|complex|station|rs|factory|works|estate|air force|camp|press|secretariat|market|baza+r|road|street|project)\b|\./i;
const PART_OF_PLACE =
  /(?<=\w{4})( ?gaon| (village|east|west|north|south|colony|layout|extn|extension|baza+r|market|town|ind.*|r\.? ?s\.?))$/i;

function readAreas(towns) {
  const pinPoints = readPinPoints();
  const townsByName = groupBy(towns, (town) => town.name);
  const areas = [...groupBy(readOffices(), (office) => office.pin)].map(([pin, offices]) => {
    const { name, district, state } = offices.find((office) => !office.isBranch) ?? offices[0];
    // Whole districts, most of Arunachal Pradesh among them, have 0, 0 for every PIN.
    const points = [pinPoints[pin] ?? {}, ...(townsByName.get(name) ?? [])];
    const { lat, lng } = points.find(isInIndia) ?? {};
    return { pin, district, state, offices, lat, lng };
  });
  const districts = groupBy(areas, ({ district, state }) => `${district}, ${state}`);
  return [...districts.values()].flatMap(locateAreas);
}

/** Says which city each area belongs to: a large city by its PIN, else the town around it, else its district. */
function placeInCities(areas, towns, largeCities) {
  const townNamed = (name) => towns.find((town) => town.name === name);
  const townsAround = nearbyFinder(towns);
  const byPinStart = largeCities
    .flatMap(({ name, pinStarts }) => pinStarts.map((start) => ({ start, name, town: townNamed(name) })))
    .sort((a, b) => b.start.length - a.start.length);

  return areas.map((area) => {
    const large = byPinStart.find(({ start }) => area.pin.startsWith(start));
    if (large) {
      return {
        ...area,
        city: large.name,
        population: Math.max(large.town.population, LARGE_CITY_POPULATION),
      };
    }
    const town = townsAround
      .within(area, 15)
      .find((near) => near.population >= 50_000 && distanceKm(near, area) <= townRadiusKm(near.population));
    return { ...area, city: town?.name ?? area.district, population: town?.population ?? VILLAGE_POPULATION };
  });
}

/** A town inside a large city, as Powai is in Mumbai, counts as a part of that city. */
function placeTown(town, area, largeNames) {
  const isPart = largeNames.has(area.city) && !largeNames.has(town.name) && distanceKm(area, town) < 4;
  const isLarge = largeNames.has(town.name);
  return {
    ...town,
    district: area.district,
    state: area.state,
    city: isPart ? area.city : town.name,
    population: isPart ? area.population : Math.max(town.population, isLarge ? LARGE_CITY_POPULATION : 0),
    isPart,
  };
}

/** "Noida Sector 62" is "Sector 62" in Noida, but "Delhi Cantt" and "Chandigarh" keep their names. */
function withoutCity(name, city) {
  const cityName = [city, ...otherNames(city)].join('|').replace(/[^\w |]/g, '.');
  const rest = name.replace(new RegExp(`^(${cityName}) | (${cityName})$`), '');
  return /\d|South City/.test(rest) ? rest : name;
}

/** The name that stands for a whole PIN area: a neighbourhood's if there is one, not an institution's. */
function labelOf({ offices, city }, everydayNames) {
  const awkwardness = ({ name, isBranch }) => 200 * isBranch + 100 * INSTITUTION.test(name) + name.length;
  const [office] = offices.toSorted((a, b) => awkwardness(a) - awkwardness(b));
  return everydayNames[0] ?? withoutCity(office.name, city);
}

function buildIndex() {
  const largeCities = readLargeCities();
  const everyday = groupBy(
    largeCities.flatMap((city) => city.neighbourhoods),
    ({ pin }) => pin,
  );
  const towns = readTowns().filter(isInIndia);
  const located = readAreas(towns);
  const locatedAround = nearbyFinder(located);
  const sized = towns
    .map((town) => ({ ...town, population: crediblePopulation(town, locatedAround) }))
    .sort((a, b) => b.population - a.population);
  const areas = placeInCities(located, sized, largeCities);
  const areasAround = nearbyFinder(areas);
  const largeNames = new Set(largeCities.map((city) => city.name));

  const spots = [];
  const rows = { towns: new Set(), urban: new Set(), rural: new Set() };
  const addSpot = ({ city, district, state, lat, lng, population, pin, borrowed }, label) =>
    spots.push({ label, city, district, state, pin, lat, lng, population, borrowed: borrowed || undefined }) -
    1;
  const addName = (list, { spelling, ...row }) => list.add(encodeRow(soundOf(toWords(spelling)), row));

  for (const area of areas) {
    const everydayNames = (everyday.get(area.pin) ?? []).map(({ name }) => name);
    const spot = addSpot(area, labelOf(area, everydayNames));
    for (const name of everydayNames) {
      for (const spelling of [name, hindiPlaceName(name)])
        addName(rows.urban, { spelling, name, kind: 'everyday', spot });
    }
    for (const office of area.offices) {
      const name = withoutCity(office.name, area.city);
      const list = office.isBranch && area.population < LARGE_CITY_POPULATION ? rows.rural : rows.urban;
      addName(list, { spelling: name, name, kind: office.isBranch ? 'branch' : 'office', spot });
      // People ask for Naraina, which the post knows only as "Naraina Village".
      const core = name.replace(PART_OF_PLACE, '');
      if (core !== name && core !== area.city && list === rows.urban)
        addName(list, { spelling: core, name, kind: 'part', spot });
    }
  }

  for (const town of sized.map((each) => placeTown(each, areasAround.nearest(each), largeNames))) {
    const { name, aliases, isPart } = town;
    const spot = addSpot(town, name);
    const list = isPart ? rows.urban : rows.towns;
    for (const spelling of [name, hindiPlaceName(name), ...otherNames(name)]) {
      addName(list, { spelling, name, kind: isPart ? 'suburb' : 'town', spot });
    }
    for (const spelling of aliases) addName(list, { spelling, name, kind: 'alias', spot });
  }

  return {
    spots,
    towns: [...rows.towns].sort(),
    urban: [...rows.urban].sort(),
    rural: [...rows.rural].sort(),
  };
}

// Renaming is atomic, so servers that start together may each build, and none reads half a file.
const [file] = process.argv.slice(2);
const draft = `${file}.${process.pid}`;
mkdirSync(path.dirname(file), { recursive: true });
writeFileSync(draft, JSON.stringify(buildIndex()));
renameSync(draft, file);
