// Metro turns an imported SVG into a component. Under Jest, a host component stands for it.
module.exports = 'SvgFile';
