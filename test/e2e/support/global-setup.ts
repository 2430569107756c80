import { CATALOGUE } from './catalogue';
import { seedCatalogue } from '../../../catalogue/seed/seed-catalogue';
import { admin } from '../../support/users';

export default async function setUpCatalogue() {
  await seedCatalogue(admin.db, CATALOGUE);
}
