import BreakClods from '../../../assets/illustrations/guidance/break-clods.svg';
import ChooseAnswer from '../../../assets/illustrations/guidance/choose-answer.svg';
import ChooseLevels from '../../../assets/illustrations/guidance/choose-levels.svg';
import ChooseSpot from '../../../assets/illustrations/guidance/choose-spot.svg';
import CleanWall from '../../../assets/illustrations/guidance/clean-wall.svg';
import CountWorms from '../../../assets/illustrations/guidance/count-worms.svg';
import DigPit from '../../../assets/illustrations/guidance/dig-pit.svg';
import DriveRing from '../../../assets/illustrations/guidance/drive-ring.svg';
import FindLayers from '../../../assets/illustrations/guidance/find-layers.svg';
import GeneralCover from '../../../assets/illustrations/guidance/general-cover.svg';
import InfiltrationCover from '../../../assets/illustrations/guidance/infiltration-cover.svg';
import MeasureRemaining from '../../../assets/illustrations/guidance/measure-remaining.svg';
import Photograph from '../../../assets/illustrations/guidance/photograph.svg';
import PourWater from '../../../assets/illustrations/guidance/pour-water.svg';
import PreWet from '../../../assets/illustrations/guidance/pre-wet.svg';
import ThinkBack from '../../../assets/illustrations/guidance/think-back.svg';
import TimeWater from '../../../assets/illustrations/guidance/time-water.svg';
import WholeField from '../../../assets/illustrations/guidance/whole-field.svg';
import Pit from '../../../assets/illustrations/pit.svg';

export const COVER_SCENES = {
  general: { source: GeneralCover, shape: 'step' },
  structure: { source: Pit, shape: 'cover' },
  infiltration: { source: InfiltrationCover, shape: 'step' },
};

/** The illustration of each guidance step, by step key. */
export const STEP_SCENES = {
  thinkBack: ThinkBack,
  wholeField: WholeField,
  chooseAnswer: ChooseAnswer,
  chooseSpot: ChooseSpot,
  digPit: DigPit,
  cleanWall: CleanWall,
  photograph: Photograph,
  findLayers: FindLayers,
  breakClods: BreakClods,
  countWorms: CountWorms,
  chooseLevels: ChooseLevels,
  driveRing: DriveRing,
  preWet: PreWet,
  pourWater: PourWater,
  timeWater: TimeWater,
  measureRemaining: MeasureRemaining,
};
