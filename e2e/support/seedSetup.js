import { seedNetwork } from '../../dev/seed';
import { getEnvironment } from './environment';

const seedEnvironment = () => seedNetwork(getEnvironment().backend);

export default seedEnvironment;
