import { useFurnaceEditor } from '@/components/furnace/setup/useFurnaceEditor';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { useNow } from '@/components/ui/useNow';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import { getFurnaceDefaults } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { evaluateHearth, type HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';
import {
  createEditStamp,
  pauseHearth,
  selectHearthLog,
  setLastCastEnd,
  setProductionRate,
  setTappedMass,
  type EditStamp,
} from '@/lib/features/operations/hearth/hearthEntries';
import { HEARTH_SETTING_INPUTS, READING_INPUTS } from '@/lib/features/operations/hearth/hearthInputs';
import { getTappedEntry, type HearthLog, type Liquid } from '@/lib/features/operations/hearth/hearthLog';
import { resolveHearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { bindInputs, type InputBinding, type InputGroup } from '@/lib/inputs/inputEntries';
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
  pauseHearth: (kind: 'stopped' | 'unfollowed') => void;
}

/** Binds the typed reading, the hearth settings and the hearth's dimensions. */
export function useHearthEditor({ furnaceBurden, log }: HearthProps): HearthEditor {
  const nowMs = useNow();
  const { furnace, conflict, patchFurnace } = useFurnaceEditor(furnaceBurden.furnace);
  const updateLog = useRecordUpdate(selectHearthLog(furnace.id));
  const settings = resolveHearthSettings({ ...furnaceBurden, furnace }, log.settings);
  const evaluation = evaluateHearth(log, settings, nowMs);
  const { level } = evaluation;

  function editLog(edit: (current: HearthLog, stamp: EditStamp) => HearthLog): void {
    const stamp = createEditStamp();
    updateLog((current) => edit(current, stamp));
  }

  const bindTappedMass = (liquid: Liquid, definition: InputDefinition, estimateT = 0): InputBinding => ({
    inputId: liquid,
    definition,
    value: getTappedEntry(log, liquid)?.massT ?? null,
    defaultValue: estimateT,
    onChange: (massT) => editLog((current, stamp) => setTappedMass(current, liquid, massT, stamp)),
  });
  const productionTph: InputBinding = {
    inputId: 'productionTph',
    definition: READING_INPUTS.productionTph,
    value: log.rates.at(-1)?.productionTph ?? null,
    defaultValue: evaluation.settings.defaultProductionTph,
    onChange: (value) => editLog((current, stamp) => setProductionRate(current, value, stamp)),
  };
  const hearthFields = {
    ...bindInputs(GEOMETRY_INPUTS, furnace, getFurnaceDefaults(furnace), patchFurnace),
    ...bindInputs(HEARTH_SETTING_INPUTS, log.settings, settings.defaults, (patch) =>
      updateLog((current) => ({ ...current, settings: { ...current.settings, ...patch } })),
    ),
  };

  return {
    log,
    evaluation,
    conflict,
    fields: {
      ...hearthFields,
      productionTph,
      tappedT: bindTappedMass('iron', READING_INPUTS.tappedT, level?.ironTappedT),
      slagTappedT: bindTappedMass('slag', READING_INPUTS.slagTappedT, level?.slagTappedT),
    },
    inputGroups: [{ id: `${furnace.id}/hearth`, title: 'Hearth', bindings: Object.values(hearthFields) }],
    changeLastCastEnd: (atMs) =>
      editLog((current, stamp) => setLastCastEnd(current, atMs, level !== null, stamp)),
    pauseHearth: (kind) => editLog((current, stamp) => pauseHearth(current, kind, stamp)),
  };
}
