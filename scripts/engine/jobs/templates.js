import { listTemplates } from '../../../services/templates/templates';

export default async () =>
  (await listTemplates()).map(({ id, category, animated, hasQr }) => ({
    id,
    category,
    animated,
    hasQr,
  }));
