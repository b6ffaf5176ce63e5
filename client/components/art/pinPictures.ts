import drop from '../../../assets/pictures/drop.png';
import me from '../../../assets/pictures/me.png';
import pickup from '../../../assets/pictures/pickup.png';

export const PIN_PICTURES = { me, pickup, drop };
