import bagel from '../../../assets/svg/cuisines/bagel.svg';
import beer from '../../../assets/svg/cuisines/beer.svg';
import bubbleTea from '../../../assets/svg/cuisines/bubble-tea.svg';
import burger from '../../../assets/svg/cuisines/burger.svg';
import burrito from '../../../assets/svg/cuisines/burrito.svg';
import cake from '../../../assets/svg/cuisines/cake.svg';
import chefHat from '../../../assets/svg/cuisines/chef-hat.svg';
import chicken from '../../../assets/svg/cuisines/chicken.svg';
import cloche from '../../../assets/svg/cuisines/cloche.svg';
import coffeeToGo from '../../../assets/svg/cuisines/coffee-to-go.svg';
import coffee from '../../../assets/svg/cuisines/coffee.svg';
import croissant from '../../../assets/svg/cuisines/croissant.svg';
import curry from '../../../assets/svg/cuisines/curry.svg';
import donut from '../../../assets/svg/cuisines/donut.svg';
import dumplings from '../../../assets/svg/cuisines/dumplings.svg';
import eggs from '../../../assets/svg/cuisines/eggs.svg';
import fish from '../../../assets/svg/cuisines/fish.svg';
import fries from '../../../assets/svg/cuisines/fries.svg';
import hotDog from '../../../assets/svg/cuisines/hot-dog.svg';
import iceCream from '../../../assets/svg/cuisines/ice-cream.svg';
import juice from '../../../assets/svg/cuisines/juice.svg';
import mezze from '../../../assets/svg/cuisines/mezze.svg';
import noodles from '../../../assets/svg/cuisines/noodles.svg';
import paella from '../../../assets/svg/cuisines/paella.svg';
import pancakes from '../../../assets/svg/cuisines/pancakes.svg';
import pasta from '../../../assets/svg/cuisines/pasta.svg';
import pizzaSlice from '../../../assets/svg/cuisines/pizza-slice.svg';
import pizza from '../../../assets/svg/cuisines/pizza.svg';
import placeSetting from '../../../assets/svg/cuisines/place-setting.svg';
import ramen from '../../../assets/svg/cuisines/ramen.svg';
import riceBowl from '../../../assets/svg/cuisines/rice-bowl.svg';
import salad from '../../../assets/svg/cuisines/salad.svg';
import sandwich from '../../../assets/svg/cuisines/sandwich.svg';
import skewers from '../../../assets/svg/cuisines/skewers.svg';
import soup from '../../../assets/svg/cuisines/soup.svg';
import steak from '../../../assets/svg/cuisines/steak.svg';
import sushi from '../../../assets/svg/cuisines/sushi.svg';
import table from '../../../assets/svg/cuisines/table.svg';
import taco from '../../../assets/svg/cuisines/taco.svg';
import tea from '../../../assets/svg/cuisines/tea.svg';
import wineAndCheese from '../../../assets/svg/cuisines/wine-and-cheese.svg';

/** Each takes its crockery's color from the `color` prop. */
export const dishDrawings = {
    bagel,
    beer,
    bubbleTea,
    burger,
    burrito,
    cake,
    chefHat,
    chicken,
    cloche,
    coffee,
    coffeeToGo,
    croissant,
    curry,
    donut,
    dumplings,
    eggs,
    fish,
    fries,
    hotDog,
    iceCream,
    juice,
    mezze,
    noodles,
    paella,
    pancakes,
    pasta,
    pizza,
    pizzaSlice,
    placeSetting,
    ramen,
    riceBowl,
    salad,
    sandwich,
    skewers,
    soup,
    steak,
    sushi,
    table,
    taco,
    tea,
    wineAndCheese,
};
