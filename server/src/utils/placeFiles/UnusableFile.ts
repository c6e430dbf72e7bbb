/** Why a whole file is refused. The message goes on from the file's name: "is cut off. Download it again." */
export default class UnusableFile extends Error {}
