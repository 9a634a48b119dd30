import CompactionSigns from '../../../assets/illustrations/general/compaction-signs.svg';
import Crusting from '../../../assets/illustrations/general/crusting.svg';
import Earthworms from '../../../assets/illustrations/general/earthworms.svg';
import Erosion from '../../../assets/illustrations/general/erosion.svg';
import OrganicMatter from '../../../assets/illustrations/general/organic-matter.svg';
import SlowDrying from '../../../assets/illustrations/general/slow-drying.svg';
import TillageResistance from '../../../assets/illustrations/general/tillage-resistance.svg';
import UnevenEmergence from '../../../assets/illustrations/general/uneven-emergence.svg';
import Waterlogging from '../../../assets/illustrations/general/waterlogging.svg';
import YieldVariation from '../../../assets/illustrations/general/yield-variation.svg';

/** The illustration of each general question, by question key. */
export const QUESTION_SCENES = {
  waterlogging: Waterlogging,
  slowDrying: SlowDrying,
  crusting: Crusting,
  erosion: Erosion,
  compactionSigns: CompactionSigns,
  tillageResistance: TillageResistance,
  unevenEmergence: UnevenEmergence,
  yieldVariation: YieldVariation,
  earthworms: Earthworms,
  organicMatter: OrganicMatter,
};
