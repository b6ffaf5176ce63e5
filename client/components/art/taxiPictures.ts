import comfort from '../../../assets/pictures/comfort.png';
import standard from '../../../assets/pictures/standard.png';
import van from '../../../assets/pictures/van.png';

export const TAXI_PICTURES = { standard, comfort, van };
