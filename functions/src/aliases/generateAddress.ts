import {randomInt} from 'node:crypto';
import {aliasDomainSettings} from '../shared/aliasDomain';

/** Everyday words of at most 7 letters, spelled alike in Britain and America. */
export const ADDRESS_WORDS = `
  acorn almond amber anchor apple apron arrow autumn bacon badger bagel bamboo banana banjo barn
  basil basket bench biscuit blanket blossom boat bonnet bottle branch brick bridge brook broom
  bubble bucket butter button cabin cactus camel camera candle canoe canyon carpet castle cherry
  circle cliff clock cloud clover coast coconut coffee comet copper corner cottage cotton crayon
  cricket crown crystal daisy denim diamond dolphin donkey dragon drum eagle elbow elm engine falcon
  farm feather fence fern fiddle field finch flag flute forest fossil fox frog frost garden garlic
  ginger glass globe glove golden grape grass guitar hammer hazel helmet hill honey hotel igloo
  island ivory jacket jasmine jelly jigsaw jungle kettle kitten kite koala ladder lagoon lake lamp
  lantern lemon lily lime lion lobster magnet mango maple marble meadow melon mirror mitten monkey
  moon morning moss muffin music napkin nest noodle nutmeg oak ocean olive onion orange orchard otter
  owl paddle panda paper parrot pasta peach peanut pebble pencil penguin pepper piano pickle picnic
  pillow pilot pine planet pocket pond pony poppy potato pumpkin puppy purple puzzle quilt rabbit
  radio rainbow raven ribbon river robin rocket ruby saddle salad sandal scarf shell silver sofa
  spoon spring star stone storm sugar summer sunset swan table teapot ticket tiger timber toast
  tomato tower tractor train trumpet tulip tunnel turtle valley velvet village violet violin waffle
  wagon walnut walrus water willow window winter wizard yellow zebra
`
  .trim()
  .split(/\s+/);

/** 0 and 1 are misread as letters. */
const DIGITS = [...'23456789'];

function pickThree(choices: string[]): (string | undefined)[] {
  return Array.from({length: 3}, () => choices[randomInt(choices.length)]);
}

/** Returns a random address such as `maple.river.otter427@…`, one of more than 2^32. */
export function generateAddress(): string {
  const localPart = pickThree(ADDRESS_WORDS).join('.') + pickThree(DIGITS).join('');
  return `${localPart}@${aliasDomainSettings.get().ALIAS_DOMAIN}`;
}
