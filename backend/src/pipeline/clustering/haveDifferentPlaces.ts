import { type Cluster, TITLE_STEM_WEIGHT } from './cluster';
import { extractStems } from './extractStems';

// The United States is left out, because it takes part in stories about every other country.
const PLACE_NAMES = `
  afghanistan albania algeria angola argentina armenia australia azerbaijan bahrain bangladesh belarus belgium bolivia
  bosnia brazil bulgaria cambodia cameroon canada chile china colombia congo croatia cuba cyprus czech denmark ecuador
  egypt estonia ethiopia finland france gaza germany ghana greece greenland guatemala guinea haiti honduras hungary
  iceland india indonesia iran iraq ireland israel italy jamaica japan kazakhstan kenya korea kosovo kuwait latvia
  lebanon libya lithuania madagascar malaysia mali mexico moldova morocco mozambique myanmar nepal netherlands nicaragua
  nigeria norway pakistan panama peru philippines poland portugal qatar romania russia rwanda saudi scotland senegal
  serbia singapore slovakia somalia spain sudan sweden switzerland syria taiwan tanzania thailand tunisia turkey uganda
  uk ukraine uruguay venezuela vietnam yemen zambia zealand zimbabwe
  alabama alaska arizona arkansas california carolina colorado dakota delaware florida georgia hawaii idaho illinois
  iowa kansas kentucky louisiana maryland massachusetts michigan minnesota mississippi missouri montana nebraska nevada
  ohio oklahoma oregon pennsylvania tennessee texas utah vermont virginia wisconsin wyoming
`;

const PLACE_STEMS = new Set(extractStems(PLACE_NAMES));

/** The places that at least half of the titles name. */
function listMainPlaces({ stems, weights, articleCount }: Cluster): string[] {
  const minimumWeight = (articleCount * TITLE_STEM_WEIGHT) / 2;
  return stems.filter((stem, index) => weights[index]! >= minimumWeight && PLACE_STEMS.has(stem));
}

/** True when each cluster is about a country or US state, and neither mentions any of the other's. */
export function haveDifferentPlaces(left: Cluster, right: Cluster): boolean {
  const isElsewhere = (cluster: Cluster, other: Cluster) => {
    const places = listMainPlaces(cluster);
    return places.length > 0 && !places.some((stem) => other.stems.includes(stem));
  };
  return isElsewhere(left, right) && isElsewhere(right, left);
}
