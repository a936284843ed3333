import dairy from '../../assets/catalogue/ingredients/dairy.json';
import fruit from '../../assets/catalogue/ingredients/fruit.json';
import herb from '../../assets/catalogue/ingredients/herb.json';
import juice from '../../assets/catalogue/ingredients/juice.json';
import mixer from '../../assets/catalogue/ingredients/mixer.json';
import nonAlcoholicSpirit from '../../assets/catalogue/ingredients/non-alcoholic-spirit.json';
import pantry from '../../assets/catalogue/ingredients/pantry.json';
import spice from '../../assets/catalogue/ingredients/spice.json';
import syrup from '../../assets/catalogue/ingredients/syrup.json';
import tea from '../../assets/catalogue/ingredients/tea.json';
import eastAsia from '../../assets/catalogue/recipes/east-asia.json';
import frozen from '../../assets/catalogue/recipes/frozen.json';
import hot from '../../assets/catalogue/recipes/hot.json';
import jugs from '../../assets/catalogue/recipes/jugs.json';
import latinAmerica from '../../assets/catalogue/recipes/latin-america.json';
import middleEast from '../../assets/catalogue/recipes/middle-east.json';
import savoury from '../../assets/catalogue/recipes/savoury.json';
import sodaFountain from '../../assets/catalogue/recipes/soda-fountain.json';
import sours from '../../assets/catalogue/recipes/sours.json';
import southAsia from '../../assets/catalogue/recipes/south-asia.json';
import spritzes from '../../assets/catalogue/recipes/spritzes.json';
import teaCoffee from '../../assets/catalogue/recipes/tea-coffee.json';
import turkish from '../../assets/catalogue/recipes/turkish.json';
import virginClassics from '../../assets/catalogue/recipes/virgin-classics.json';
import tips from '../../assets/catalogue/tips.json';

export const catalogue = {
  recipes: [
    eastAsia,
    frozen,
    hot,
    jugs,
    latinAmerica,
    middleEast,
    savoury,
    sodaFountain,
    sours,
    southAsia,
    spritzes,
    teaCoffee,
    turkish,
    virginClassics,
  ].flat(),
  ingredients: [
    dairy,
    fruit,
    herb,
    juice,
    mixer,
    nonAlcoholicSpirit,
    pantry,
    spice,
    syrup,
    tea,
  ].flat(),
  tips,
};
