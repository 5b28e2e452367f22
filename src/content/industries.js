import enConstruction from './en/industries/construction.json';
import enEducation from './en/industries/education.json';
import enElderlyCare from './en/industries/elderly-care.json';
import enFinance from './en/industries/finance.json';
import enLogistics from './en/industries/logistics.json';
import enManufacturing from './en/industries/manufacturing.json';
import enMarketing from './en/industries/marketing.json';
import enMedical from './en/industries/medical.json';
import enRealEstate from './en/industries/real-estate.json';
import enRecruiting from './en/industries/recruiting.json';
import enSaas from './en/industries/saas.json';
import jaConstruction from './ja/industries/construction.json';
import jaEducation from './ja/industries/education.json';
import jaElderlyCare from './ja/industries/elderly-care.json';
import jaFinance from './ja/industries/finance.json';
import jaLogistics from './ja/industries/logistics.json';
import jaManufacturing from './ja/industries/manufacturing.json';
import jaMarketing from './ja/industries/marketing.json';
import jaMedical from './ja/industries/medical.json';
import jaRealEstate from './ja/industries/real-estate.json';
import jaRecruiting from './ja/industries/recruiting.json';
import jaSaas from './ja/industries/saas.json';

const INDUSTRIES = {
  en: [
    enConstruction,
    enMarketing,
    enRecruiting,
    enElderlyCare,
    enLogistics,
    enSaas,
    enRealEstate,
    enMedical,
    enEducation,
    enManufacturing,
    enFinance,
  ],
  ja: [
    jaConstruction,
    jaMarketing,
    jaRecruiting,
    jaElderlyCare,
    jaLogistics,
    jaSaas,
    jaRealEstate,
    jaMedical,
    jaEducation,
    jaManufacturing,
    jaFinance,
  ],
};

/** Returns `{ id, name, tagline, primer, books }` records. The first book is the primer. */
export function listIndustries(language) {
  return INDUSTRIES[language];
}

export function getIndustry(language, industryId) {
  return INDUSTRIES[language].find(industry => industry.id === industryId);
}

export function listQuizItems(industry) {
  return industry.books.flatMap(book => book.quizItems);
}

/** Returns the industry, in any language, that lists `bookId`. */
function findIndustryOfBook(bookId) {
  return Object.values(INDUSTRIES)
    .flat()
    .find(industry => industry.books.some(book => book.id === bookId));
}

export function isBookId(bookId) {
  return findIndustryOfBook(bookId) !== undefined;
}

/**
 * Returns a book with its `industry` and its `index` there. A book from another language's list
 * keeps its id, title and authors, and takes the reading goal and quiz at that index in `language`.
 */
export function getBook(language, bookId) {
  const sourceIndustry = findIndustryOfBook(bookId);
  const index = sourceIndustry.books.findIndex(book => book.id === bookId);
  const industry = getIndustry(language, sourceIndustry.id);
  const localBook = industry.books[index];
  const { title, authors } = localBook.id === bookId ? localBook : sourceIndustry.books[index];
  return { ...localBook, id: bookId, title, authors, industry, index };
}
