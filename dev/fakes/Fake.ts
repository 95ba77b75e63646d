import type { StoreApi } from 'zustand';

/** A service whose behaviour tests and the developer panel set through `controls`. */
export type Fake<Service, Controls> = Service & { controls: StoreApi<Controls> };

/** Merges each entry of `stateByServiceName` into the controls of the fake with that name. */
export function applyControls(services: object, stateByServiceName: Record<string, object>): void {
  for (const [name, state] of Object.entries(stateByServiceName)) {
    const fake = (services as Record<string, Partial<Fake<object, object>>>)[name];
    if (!fake?.controls) throw new Error(`service has no controls: name=${name}`);
    fake.controls.setState(state);
  }
}
