import type { AircraftDirectives } from '@/core/api/generated';
import { formatCount, formatNumber } from '@/core/format';

import { PRODUCTS, type Product } from './products';

// No text here may say or imply that no directives apply to a product.

export type Message = { title: string; message: string };

const MAX_NAMED_MODEL_COUNT = 3;

const lockedMessages = {
  engine: 'Pro lists the engine’s directives and sorts them by its exact model.',
  propeller: 'Pro lets you choose the propeller and lists its directives.',
  appliance:
    'Pro adds a checklist for equipment that no aircraft search finds, such as ignition switches, magnetos and seat belts.',
};

export type Component = keyof typeof lockedMessages;

function joinWithAnd(parts: string[]): string {
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

/** Says how many directives of `products` are locked, such as "23 engine directives are locked". */
function describeLockedCounts(
  directives: AircraftDirectives,
  products: readonly Product[],
): string | null {
  const counts = products
    .map((product) => ({ product, count: directives[product].directiveCount }))
    .filter(({ count }) => count > 0);
  if (counts.length === 0) return null;
  const isSingular = counts.length === 1 && counts[0]?.count === 1;
  const parts = counts.map(({ product, count }) => `${formatNumber(count)} ${product}`);
  return `${joinWithAnd(parts)} ${isSingular ? 'directive is' : 'directives are'} locked`;
}

/** Keeps the free airframe list from looking complete. Null if nothing is locked. */
export function describeLockedProducts(directives: AircraftDirectives): string | null {
  const lockedProducts = PRODUCTS.filter((product) => directives[product].isLocked);
  if (lockedProducts.length === 0) return null;
  return (
    describeLockedCounts(directives, lockedProducts) ??
    'Engine, propeller and appliance research is locked'
  );
}

export function describeLockedComponent(
  directives: AircraftDirectives,
  component: Component,
): Message {
  return {
    title: describeLockedCounts(directives, [component]) ?? `Unlock ${component} research`,
    message: lockedMessages[component],
  };
}

export function listAirframeWarnings({ aircraft, airframe }: AircraftDirectives): Message[] {
  const warnings: Message[] = [];
  if (!aircraft.isTypeCertificated) {
    warnings.push({
      title: 'Not type-certificated',
      message:
        'A directive covers this aircraft only when it says so. Check its engine, propeller and appliances, and the maker’s safety notices.',
    });
  }
  if (airframe.closestModels.length > 0) {
    const names = airframe.closestModels.slice(0, MAX_NAMED_MODEL_COUNT);
    const remainingCount = airframe.closestModels.length - names.length;
    if (remainingCount > 0) names.push(formatCount(remainingCount, 'other variant'));
    warnings.push({
      title: `No directive lists the ${aircraft.model} by that name`,
      message: `These are for the ${joinWithAnd(names)}. Confirm the model on the data plate.`,
    });
  }
  return warnings;
}

function describeEngine({ aircraft, engine }: AircraftDirectives): Message {
  if (engine.name === null) {
    return engine.state === 'not_installed'
      ? { title: 'No engine on record', message: 'If one is installed, choose it.' }
      : {
          title: 'Engine unknown',
          message: 'The registry doesn’t name it, so it hasn’t been researched.',
        };
  }
  const engineCount = aircraft.engineCount ?? 1;
  const title = engineCount > 1 ? `${engineCount} × ${engine.name}` : engine.name;
  if (engine.source === 'user') return { title, message: 'Your choice, saved on this device.' };
  if (engine.source === 'typical') {
    return { title, message: 'The most common engine on this model. Yours may differ.' };
  }
  return {
    title,
    message: engine.isSeries
      ? 'The registry names only the series. Choose the exact model to sort this list.'
      : 'From the registry. Confirm it on the engine’s data plate.',
  };
}

function describePropeller({ propeller }: AircraftDirectives): Message {
  if (propeller.name !== null) {
    return { title: propeller.name, message: 'Your choice, saved on this device.' };
  }
  return propeller.state === 'not_installed'
    ? { title: 'This type has no propeller', message: 'If one is installed, choose it.' }
    : {
        title: 'Propeller not chosen',
        message: 'The registry doesn’t record it, so it hasn’t been researched.',
      };
}

function describeAppliances({ appliance }: AircraftDirectives): Message {
  return appliance.name === null
    ? {
        title: 'Equipment not chosen',
        message:
          'Many appliance directives name no aircraft. Choose what is installed to see them.',
      }
    : { title: 'Installed equipment', message: appliance.name };
}

/** Says which engine, propeller or equipment the list is for, and how that is known. */
export function describeComponent(directives: AircraftDirectives, component: Component): Message {
  if (component === 'engine') return describeEngine(directives);
  return component === 'propeller' ? describePropeller(directives) : describeAppliances(directives);
}

export function describeNoMatch(directives: AircraftDirectives, product: Product): Message {
  const name = product === 'appliance' ? 'this equipment' : `the ${directives[product].name}`;
  return {
    title: `No match for ${name}`,
    message:
      'Directives may still apply under another name. Check the FAA’s Dynamic Regulatory System and the logbooks.',
  };
}
