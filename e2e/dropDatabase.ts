import { E2E_DATABASE_URL } from './environment';
import { dropDatabase } from '../dev/database';

void dropDatabase(E2E_DATABASE_URL);
