import peerTable from './peer-pay.json';

/** Monthly take-home in yen by age band. docs/peer-comparison.md gives the source and the method. */
export const PEER_TABLE = peerTable;
