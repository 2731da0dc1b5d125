import { formatAircraftName, statusDescriptions } from '../aircraft/format';
import type { RegistryCheck } from '../api/generated';

type RegistryNotice = { isWarning: boolean; title: string; message: string };

/** Tells a buyer whether the registry agrees with a listing of `tailNumber`. */
export function describeRegistryCheck(
  tailNumber: string,
  { registration, mismatchedFields, dataset }: RegistryCheck,
): RegistryNotice {
  const registry = dataset.state === 'sample' ? 'sample registry' : 'FAA registry';
  if (!registration) {
    return {
      isWarning: true,
      title: `Not found in the ${registry}`,
      message: `We have no record of ${tailNumber}. Ask the seller for the registration certificate.`,
    };
  }
  const record = `${tailNumber} is on record as a ${formatAircraftName(registration.model, registration.year)}.`;
  if (mismatchedFields.length > 0) {
    return {
      isWarning: true,
      title: `Differs from the ${registry}`,
      message: `${record} Ask the seller about the ${mismatchedFields.join(' and ')}.`,
    };
  }
  if (registration.status !== 'valid') {
    return {
      isWarning: true,
      title: `Registration status: ${statusDescriptions[registration.status].label}`,
      message: `${record} Ask the seller about its registration.`,
    };
  }
  // Anyone can copy a tail number, so a match must not read as a verified seller.
  return {
    isWarning: false,
    title: `Matches the ${registry}`,
    message: `${record} Ownership is not checked.`,
  };
}
