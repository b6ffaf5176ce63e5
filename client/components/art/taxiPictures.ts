import comfort from '../../../assets/pictures/comfort.png';
import compact from '../../../assets/pictures/compact.png';
import eco from '../../../assets/pictures/eco.png';
import premium from '../../../assets/pictures/premium.png';
import standard from '../../../assets/pictures/standard.png';
import van from '../../../assets/pictures/van.png';

export const TAXI_PICTURES = { standard, comfort, eco, premium, compact, van };
