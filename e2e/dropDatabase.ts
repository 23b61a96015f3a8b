import { dropDatabase } from '../dev/database';
import { E2E_DATABASE_URL } from './environment';

void dropDatabase(E2E_DATABASE_URL);
