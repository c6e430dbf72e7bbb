// Field numbers from the format's fileformat.proto and osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format

export const BLOB_HEADER = {type: 1, dataSize: 3};
export const BLOB = {raw: 1, rawSize: 2, zlibData: 3};
export const HEADER_BLOCK = {requiredFeatures: 4};
export const BLOCK = {stringTable: 1, groups: 2, granularity: 17, latOffset: 19, lonOffset: 20};
export const GROUP = {nodes: 1, denseNodes: 2, ways: 3, relations: 4};
export const ELEMENT = {id: 1, keys: 2, values: 3};
export const NODES = {ids: 1, lats: 8, lons: 9, denseTags: 10};
export const WAY = {nodeIds: 8, lats: 9, lons: 10};
export const RELATION = {memberIds: 9, memberTypes: 10};
export const MEMBER_TYPE = {node: 0, way: 1};
