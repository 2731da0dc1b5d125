import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { formatAircraftName } from '@/core/aircraft/format';
import { parseTailNumber } from '@/core/aircraft/tailNumber';
import { getAircraft, type AircraftDetail } from '@/core/api/generated';
import { getProblem } from '@/core/api/problem';
import { useDebouncedValue } from '@/core/useDebouncedValue';
import { Banner } from '@/ui/Banner';

import type { ListingFormApi } from './useListingForm';

const LOOKUP_DELAY_MS = 400;
const fieldNames = ['make', 'model', 'year'] as const;

function getRegistryValue(
  aircraft: AircraftDetail | undefined,
  name: (typeof fieldNames)[number],
): string {
  return String((name === 'year' ? aircraft?.registration?.year : aircraft?.[name]) ?? '');
}

/** Fills in the make, model and year from the tail number, and never replaces typed text. */
export function RegistryLookup({ form }: { form: ListingFormApi }): ReactNode {
  const { control, getValues, setValue } = form;
  const values = useWatch({ control });
  const tailNumber = useDebouncedValue(parseTailNumber(values.tailNumber ?? ''), LOOKUP_DELAY_MS);
  // Not useAircraftQuery, which would add each partly typed number to the offline cache.
  const { data: aircraft, error } = useQuery({
    queryKey: ['registryLookup', tailNumber],
    queryFn: tailNumber ? ({ signal }) => getAircraft(tailNumber, { signal }) : skipToken,
  });

  // N123 is looked up on the way to N12345, so the previous result's values are replaced too.
  const filledValuesRef = useRef({ make: '', model: '', year: '' });
  useEffect(() => {
    for (const name of fieldNames) {
      const value = getRegistryValue(aircraft, name);
      const isReplaceable = ['', filledValuesRef.current[name]].includes(getValues(name));
      if (!isReplaceable || value === getValues(name)) continue;
      filledValuesRef.current[name] = value;
      setValue(name, value, { shouldValidate: value !== '' });
    }
  }, [aircraft, getValues, setValue]);

  if (error)
    return <Banner tone="warning" icon="alert-outline" title={getProblem(error).message} />;
  if (!aircraft) return null;

  const title = `Registered as a ${formatAircraftName(aircraft, aircraft.registration?.year)}`;
  const differingNames = fieldNames.filter(
    (name) => !['', values[name]].includes(getRegistryValue(aircraft, name)),
  );

  function applyRegistryValues(): void {
    for (const name of differingNames) {
      setValue(name, getRegistryValue(aircraft, name), { shouldValidate: true });
    }
  }

  return differingNames.length === 0 ? (
    <Banner tone="success" icon="check-circle-outline" title={title} />
  ) : (
    <Banner
      tone="accent"
      icon="information-outline"
      title={title}
      message="Buyers are told if the model or year differs."
      action={{ label: 'Use', onPress: applyRegistryValues }}
    />
  );
}
