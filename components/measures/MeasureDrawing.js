import Compaction from '../../assets/illustrations/measures/compaction.svg';
import CropRotation from '../../assets/illustrations/measures/crop-rotation.svg';
import Drainage from '../../assets/illustrations/measures/drainage.svg';
import OrganicMatter from '../../assets/illustrations/measures/organic-matter.svg';
import Tillage from '../../assets/illustrations/measures/tillage.svg';
import { Drawing } from '../ui/Drawing';

const GROUP_DRAWINGS = {
  compaction: Compaction,
  cropRotation: CropRotation,
  drainage: Drainage,
  organicMatter: OrganicMatter,
  tillage: Tillage,
};

export function MeasureDrawing({ group, size }) {
  return <Drawing source={GROUP_DRAWINGS[group]} size={size} />;
}
