import type { City } from '@kinbell/domain';

export function formatCityName({ name, regionCode }: City): string {
  return regionCode ? `${name}, ${regionCode}` : name;
}
