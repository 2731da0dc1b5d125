import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  listAircraftDirectives,
  listEngineChoices,
  listEquipmentCategories,
  listPropellerChoices,
  type AircraftDirectives,
  type EquipmentCategory,
  type ProductChoice,
} from '@/core/api/generated';

import { getEquipmentParams, type Equipment } from './equipment';
import type { ChoosableProduct } from './products';

type AircraftDirectivesOptions = {
  queryKey: unknown[];
  queryFn: (context: { signal: AbortSignal }) => Promise<AircraftDirectives>;
  meta: { isCachedOffline: true };
};

export function getAircraftDirectivesOptions(
  aircraftId: string,
  equipment: Equipment,
): AircraftDirectivesOptions {
  const params = getEquipmentParams(equipment);
  return {
    queryKey: ['aircraftDirectives', aircraftId, params],
    queryFn: ({ signal }) => listAircraftDirectives(aircraftId, params, { signal }),
    meta: { isCachedOffline: true },
  };
}

export function useProductChoicesQuery(
  aircraftId: string,
  product: ChoosableProduct,
  searchText: string,
): UseQueryResult<ProductChoice[]> {
  const params = { q: searchText };
  return useQuery({
    queryKey: ['productChoices', aircraftId, product, searchText],
    queryFn: ({ signal }) =>
      product === 'engine'
        ? listEngineChoices(aircraftId, params, { signal })
        : listPropellerChoices(params, { signal }),
    placeholderData: keepPreviousData,
  });
}

export function useEquipmentCategoriesQuery(): UseQueryResult<EquipmentCategory[]> {
  return useQuery({
    queryKey: ['equipmentCategories'],
    queryFn: ({ signal }) => listEquipmentCategories({ signal }),
  });
}
