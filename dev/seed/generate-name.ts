function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

const FIRST_WORDS = splitWords(`
  acorn alder alpine amber anchor apex arbor arctic ash aspen atlas autumn azure badger bamboo basil
  bay beacon birch bison blue bold boulder brass brave breeze brick bright brine bronze brook cactus
  calm canyon carbon cargo cedar chalk cherry cinder citrus civic clay clear clever cliff cloud clover
  coast cobalt cocoa comet copper coral cosmic cotton cove crane crisp crown cypress daily dawn delta
  desert drift dune eager east echo elm ember ever fable falcon fern fig fjord flint forest fox fresh
  frost garnet ginger glacier golden granite green grid hazel hidden honey indigo iron island ivory ivy
  jade jasper juniper keen kelp kiln kite lake lantern laurel lemon lilac linen little lotus lucky
  lunar lynx maple marble meadow mellow metro mint misty modern moss nectar neon nimble noble nordic
  north nova oak oasis ocean olive onyx opal open orbit otter paper peach pearl pebble pepper pine
  pixel plum polar poppy prairie prime quartz quick quiet rapid raven reed ridge river robin royal
  ruby rustic saffron sage salt sandy scout shore sierra silver simple slate smart solar south spark
  spruce steady stone storm summit sunny swift tandem terra tide timber topaz true tulip tundra urban
  valley velvet violet vivid walnut west wild willow winter zephyr zinc`);

const SECOND_WORDS = splitWords(`
  academy agency arcade atelier bakery bank barn base beam bench bikes bloom board books box brew
  bridge brokers cabins cafe camp canvas capital care cart cellar chart circle clinic club code
  coffee compass corner craft crate crew cycle data deck dental depot design desk diner dock energy
  engine estates farm ferries field films finance fitness fleet flow foods forge foundry frame freight
  fund gallery games garage garden gear goods grove guide guild haven health hive homes hotel house
  hub inn insure jobs journal kitchen kits labs lane leaf ledger legal lens light line link loans
  lodge loft logic loop mail maps market media mill motion motors music nest notes office optics
  orchard outfit pantry park path pay peak pets photo pilot pixels place plaza point port press print
  pulse quest radio ranch realty rentals repair roast robotics room roots route sail school scope
  shed shift shop signal smith sound source space sports spring stack station stays store stream
  street studio supply table tailor talent tools tours tower trade trail travel tutor vault ventures
  view villas vine voyage wave wealth wear wheel wine wire works yard yoga`);

const PREFIXES = ['', ...splitWords('get my the try go use hey join meet shop visit hello')];

/** Weighted by repetition. Each has a registrar lock. */
const TLDS = splitWords(`
  com com com com com com com com com com com com com com com net net net org org io io co app dev
  xyz info shop me`);

/** A prime larger than the number of word pairs, so that multiplying by it permutes them. */
const PERMUTATION_FACTOR = 1_000_003;

/** Returns a different believable name for almost every index. */
export function generateName(index: number): string {
  const pairCount = FIRST_WORDS.length * SECOND_WORDS.length;
  const pairIndex = ((index % pairCount) * PERMUTATION_FACTOR) % pairCount;
  const cycleIndex = Math.floor(index / pairCount);
  const label = [
    PREFIXES[cycleIndex % PREFIXES.length],
    FIRST_WORDS[pairIndex % FIRST_WORDS.length],
    SECOND_WORDS[Math.floor(pairIndex / FIRST_WORDS.length)],
    Math.floor(cycleIndex / PREFIXES.length) || '',
  ].join('');
  return `${label}.${TLDS[index % TLDS.length]}`;
}
