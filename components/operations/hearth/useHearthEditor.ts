import { useAutosave } from '@/components/forms/useAutosave';
import { useFurnaceEditor } from '@/components/furnace/setup/useFurnaceEditor';
import { useNow } from '@/components/ui/useNow';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import { getFurnaceDefaults } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { evaluateHearth, type HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';
import {
  saveHearthEntries,
  setLastCastEnd,
  setProductionRate,
  setTappedMass,
  type HearthEntries,
} from '@/lib/features/operations/hearth/hearthEntries';
import { HEARTH_SETTING_INPUTS, READING_INPUTS } from '@/lib/features/operations/hearth/hearthInputs';
import { getTappedEntry, type HearthLog, type TappedKey } from '@/lib/features/operations/hearth/hearthLog';
import { resolveHearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { bindInputs, type InputBinding, type InputGroup } from '@/lib/inputs/inputEntries';
import { saveShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';
import type { HearthProps } from './HearthRoute';

const { hearthPorosity, hearthDiameterM, tapholeToTuyereM } = FURNACE_INPUTS;
const GEOMETRY_INPUTS = { hearthPorosity, hearthDiameterM, tapholeToTuyereM };

type FieldKey = keyof (typeof READING_INPUTS & typeof HEARTH_SETTING_INPUTS & typeof GEOMETRY_INPUTS);

export interface HearthEditor {
  log: HearthLog;
  evaluation: HearthEvaluation;
  /** The message for furnace dimensions that contradict each other. They stay unsaved while it is set. */
  conflict: string | null;
  fields: Record<FieldKey, InputBinding>;
  inputGroups: InputGroup[];
  changeLastCastEnd: (atMs: number) => void;
}

/** Autosaves the typed reading, the hearth settings and the hearth's dimensions. */
export function useHearthEditor({ furnaceBurden, log: storedLog }: HearthProps): HearthEditor {
  const nowMs = useNow();
  const { furnace, conflict, patchFurnace } = useFurnaceEditor(furnaceBurden.furnace);
  const [shiftSettings, updateShiftSettings] = useAutosave(storedLog.settings, saveShiftSettings);
  const settings = resolveHearthSettings({ ...furnaceBurden, furnace }, shiftSettings);
  const mergeEntries = ({ state, rates }: HearthEntries): HearthLog => ({
    casts: storedLog.casts,
    settings: shiftSettings,
    state,
    rates,
  });
  const [entries, updateEntries] = useAutosave<HearthEntries>(storedLog, (connection, value) =>
    saveHearthEntries(connection, mergeEntries(value), settings),
  );
  const log = mergeEntries(entries);
  const evaluation = evaluateHearth(log, settings, nowMs);
  const { level } = evaluation;

  const bindTappedMass = (key: TappedKey, definition: InputDefinition, estimateT = 0): InputBinding => ({
    definition,
    value: getTappedEntry(log, key)?.massT ?? null,
    defaultValue: estimateT,
    onChange: (massT) => updateEntries((current) => setTappedMass(mergeEntries(current), key, massT)),
  });
  const productionTph: InputBinding = {
    definition: READING_INPUTS.productionTph,
    value: log.rates.at(-1)?.productionTph ?? null,
    defaultValue: settings.defaultProductionTph,
    onChange: (value) => updateEntries((current) => setProductionRate(current, value)),
  };
  const hearthFields = {
    ...bindInputs(GEOMETRY_INPUTS, furnace, getFurnaceDefaults(furnace), patchFurnace),
    ...bindInputs(HEARTH_SETTING_INPUTS, shiftSettings, settings.defaults, (patch) =>
      updateShiftSettings((current) => ({ ...current, ...patch })),
    ),
  };

  return {
    log,
    evaluation,
    conflict,
    fields: {
      ...hearthFields,
      productionTph,
      tappedT: bindTappedMass('ironTapped', READING_INPUTS.tappedT, level?.ironTappedT),
      slagTappedT: bindTappedMass('slagTapped', READING_INPUTS.slagTappedT, level?.slagTappedT),
    },
    inputGroups: [{ title: 'Hearth', bindings: [productionTph, ...Object.values(hearthFields)] }],
    changeLastCastEnd: (atMs) => updateEntries((current) => setLastCastEnd(current, atMs, level !== null)),
  };
}
