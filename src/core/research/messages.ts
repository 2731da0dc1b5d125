import type { AircraftDirectives, ProductResearch } from '@/core/api/generated';
import { formatCount, formatNumber } from '@/core/format';

import { PRODUCTS, type Component, type Product } from './products';

// No text here may say or imply that no directives apply to a product.

export type Message = { title: string; message: string };

const MAX_NAMED_MODEL_COUNT = 3;

export const segmentNames: Record<Product, string> = {
  airframe: 'Airframe',
  engine: 'Engine',
  propeller: 'Propeller',
  appliance: 'Appliances',
};

const lockedMessages: Record<Component, string> = {
  engine: 'Pro lists the engine’s directives and sorts them by its exact model.',
  propeller: 'Pro lets you choose the propeller and lists its directives.',
  appliance:
    'Pro adds a checklist for equipment that no aircraft search finds, such as ignition switches, magnetos and seat belts.',
};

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
  if (aircraft.certification !== 'type_certificated') {
    warnings.push({
      title:
        aircraft.certification === 'other'
          ? 'No type certificate on record'
          : 'Not type-certificated',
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

type ComponentMessage = Message & { actionLabel: string };

const USER_CHOICE_MESSAGE = 'Your choice, saved on this device.';

function describeEngineSource({ source, isSeries }: ProductResearch): string {
  if (source === 'user') return USER_CHOICE_MESSAGE;
  if (source === 'typical') return 'The most common engine on this model. Yours may differ.';
  return isSeries
    ? 'The registry names only the series. The exact model sorts this list.'
    : 'From the registry. Confirm it on the data plate.';
}

function describeEngine({ aircraft, engine }: AircraftDirectives): ComponentMessage {
  if (engine.name === null) {
    return {
      title: engine.state === 'not_installed' ? 'No engine on record' : 'Engine unknown',
      message: 'The registry names no engine, so none has been researched.',
      actionLabel: 'Choose the engine',
    };
  }
  const engineCount = aircraft.engineCount ?? 1;
  return {
    title: engineCount > 1 ? `${engineCount} × ${engine.name}` : engine.name,
    message: describeEngineSource(engine),
    actionLabel: engine.isSeries ? 'Choose the exact engine' : 'Change the engine',
  };
}

function describePropeller({ propeller }: AircraftDirectives): ComponentMessage {
  if (propeller.name === null) {
    return {
      title:
        propeller.state === 'not_installed' ? 'No propeller on this type' : 'Propeller not chosen',
      message: 'The registry doesn’t record propellers, so none has been researched.',
      actionLabel: 'Choose the propeller',
    };
  }
  return {
    title: propeller.name,
    message: USER_CHOICE_MESSAGE,
    actionLabel: 'Change the propeller',
  };
}

function describeAppliances({ appliance }: AircraftDirectives): ComponentMessage {
  if (appliance.name === null) {
    return {
      title: 'Equipment not chosen',
      message: 'Many appliance directives name no aircraft, so this list is incomplete.',
      actionLabel: 'Choose installed equipment',
    };
  }
  return { title: 'Your equipment', message: appliance.name, actionLabel: 'Change the equipment' };
}

/** Says which engine, propeller or equipment the list is for, and how that is known. */
export function describeComponent(
  directives: AircraftDirectives,
  component: Component,
): ComponentMessage {
  if (component === 'engine') return describeEngine(directives);
  return component === 'propeller' ? describePropeller(directives) : describeAppliances(directives);
}

/** Never shows a zero, which would read as "none apply". Only two counts fit on a phone. */
export function getSegmentLabel(directives: AircraftDirectives, product: Product): string {
  const { state, directiveCount } = directives[product];
  const hasCount = state === 'matched' && (product === 'airframe' || product === 'engine');
  return hasCount ? `${segmentNames[product]} ${directiveCount}` : segmentNames[product];
}

export function describeNoMatch(directives: AircraftDirectives, product: Product): Message {
  const name = product === 'appliance' ? 'this equipment' : `the ${directives[product].name}`;
  return {
    title: `No match for ${name}`,
    message:
      'Directives may still apply under another name. Check the FAA’s Dynamic Regulatory System and the logbooks.',
  };
}
