import arrowhead from '../../../assets/map/arrowhead.png';
import caution from '../../../assets/map/caution.png';
import cautionSevere from '../../../assets/map/cautionSevere.png';
import change from '../../../assets/map/change.png';
import pin from '../../../assets/map/pin.png';
import walkDot from '../../../assets/map/walkDot.png';

/** Image assets by the name that `icon-image` uses. `npm run images` renders them. */
export const MARK_IMAGES = { arrowhead, caution, cautionSevere, change, pin, walkDot };
