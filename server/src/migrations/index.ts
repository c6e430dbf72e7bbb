import CreateTables from './1799360100000-CreateTables';
import IndexDisplayNames from './1799360100300-IndexDisplayNames';
import IndexPositions from './1799360200000-IndexPositions';
import TrackDatasetEdition from './1799360210000-TrackDatasetEdition';

export const migrations = [CreateTables, IndexDisplayNames, IndexPositions, TrackDatasetEdition];
