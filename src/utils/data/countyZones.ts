/**
 * IECC climate zones by county; docs/methods/codes.md gives the sources.
 * `groups` is a ";"-separated list of "zone:county,county". "5A>4A" is 5A to 2018 and 4A from 2021.
 * The county "*" stands for every county of the state that is not named.
 */
export const STATES = {
  AL: { name: 'Alabama', groups: '3A:*;2A:Baldwin,Mobile;3A>2A:Coffee,Covington,Dale,Escambia,Geneva,Henry,Houston' },
  AK: {
    name: 'Alaska',
    groups:
      '7:*;8>7:Aleutians West,Bethel,Dillingham;7>8:Denali;8:Fairbanks North Star,Kusilvak,Nome,North Slope,Northwest Arctic,Southeast Fairbanks,Yukon-Koyukuk;7>6A:Haines,Hoonah-Angoon,Juneau,Kodiak Island,Petersburg,Skagway,Wrangell;7>5C:Ketchikan Gateway,Prince of Wales-Hyder,Sitka',
  },
  AZ: { name: 'Arizona', groups: '3B:*;5B:Apache,Coconino,Navajo;4B:Gila,Yavapai;2B:La Paz,Maricopa,Pima,Pinal,Yuma' },
  AR: {
    name: 'Arkansas',
    groups: '3A:*;4A:Baxter,Benton,Boone,Carroll,Fulton,Izard,Madison,Marion,Newton,Searcy,Stone,Washington',
  },
  CA: {
    name: 'California',
    groups:
      '3B:*;3C:Alameda,Marin,Mendocino,Monterey,Napa,San Benito,San Francisco,San Luis Obispo,San Mateo,Santa Barbara,Santa Clara,Santa Cruz,Sonoma,Ventura;6B:Alpine,Mono;4B:Amador,Calaveras,El Dorado,Inyo,Lake,Mariposa,Trinity,Tuolumne;4C:Del Norte,Humboldt;2B:Imperial;5B:Lassen,Modoc,Nevada,Plumas,Sierra,Siskiyou',
  },
  CO: {
    name: 'Colorado',
    groups:
      '5B:*;6B:Alamosa,Archuleta,Chaffee,Conejos,Costilla,Dolores,Eagle,Moffat,Ouray,Rio Blanco,Saguache,San Miguel;4B:Baca,Las Animas,Otero;5B>4B:Bent,Prowers;7:Clear Creek,Grand,Gunnison,Hinsdale,Jackson,Lake,Mineral,Park,Pitkin,Rio Grande,Routt,San Juan,Summit;6B>5B:Custer',
  },
  CT: { name: 'Connecticut', groups: '5A:*' },
  DE: { name: 'Delaware', groups: '4A:*' },
  DC: { name: 'District of Columbia', groups: '4A:*' },
  FL: { name: 'Florida', groups: '2A:*;1A:Broward,Miami-Dade,Monroe;2A>1A:Palm Beach' },
  GA: {
    name: 'Georgia',
    groups:
      '3A:*;2A:Appling,Atkinson,Bacon,Baker,Berrien,Brantley,Brooks,Bryan,Camden,Charlton,Chatham,Clinch,Colquitt,Cook,Decatur,Echols,Effingham,Evans,Glynn,Grady,Jeff Davis,Lanier,Liberty,Long,Lowndes,McIntosh,Miller,Mitchell,Pierce,Seminole,Tattnall,Thomas,Toombs,Ware,Wayne;4A>3A:Banks,Catoosa,Chattooga,Dade,Dawson,Fannin,Floyd,Franklin,Gilmer,Gordon,Habersham,Hall,Lumpkin,Murray,Pickens,Rabun,Stephens,Towns,Union,Walker,White,Whitfield;3A>2A:Calhoun,Coffee,Dougherty,Early,Tift,Worth',
  },
  HI: { name: 'Hawaii', groups: '1A:*' },
  ID: {
    name: 'Idaho',
    groups:
      '5B:*;6B:Adams,Bannock,Bear Lake,Bingham,Blaine,Boise,Bonner,Bonneville,Boundary,Butte,Camas,Caribou,Clark,Custer,Franklin,Fremont,Jefferson,Lemhi,Madison,Oneida,Teton,Valley',
  },
  IL: {
    name: 'Illinois',
    groups:
      '5A:*;4A:Alexander,Bond,Christian,Clay,Clinton,Crawford,Edwards,Effingham,Fayette,Franklin,Gallatin,Hamilton,Hardin,Jackson,Jasper,Jefferson,Johnson,Lawrence,Macoupin,Madison,Marion,Massac,Monroe,Montgomery,Perry,Pope,Pulaski,Randolph,Richland,Saline,Shelby,St. Clair,Union,Wabash,Washington,Wayne,White,Williamson;5A>4A:Calhoun,Clark,Coles,Cumberland,Greene,Jersey',
  },
  IN: {
    name: 'Indiana',
    groups:
      '5A:*;5A>4A:Bartholomew,Clay,Decatur,Fayette,Franklin,Hendricks,Johnson,Marion,Morgan,Owen,Putnam,Rush,Shelby,Union,Vigo;4A:Brown,Clark,Crawford,Daviess,Dearborn,Dubois,Floyd,Gibson,Greene,Harrison,Jackson,Jefferson,Jennings,Knox,Lawrence,Martin,Monroe,Ohio,Orange,Perry,Pike,Posey,Ripley,Scott,Spencer,Sullivan,Switzerland,Vanderburgh,Warrick,Washington',
  },
  IA: {
    name: 'Iowa',
    groups:
      "5A:*;6A>5A:Allamakee,Bremer,Buchanan,Buena Vista,Butler,Calhoun,Cherokee,Chickasaw,Clayton,Delaware,Fayette,Floyd,Franklin,Grundy,Hamilton,Hardin,Howard,Humboldt,Ida,Plymouth,Pocahontas,Sac,Webster,Winneshiek,Wright;6A:Black Hawk,Cerro Gordo,Clay,Dickinson,Emmet,Hancock,Kossuth,Lyon,Mitchell,O'Brien,Osceola,Palo Alto,Sioux,Winnebago,Worth",
  },
  KS: {
    name: 'Kansas',
    groups:
      '4A:*;5A:Cheyenne,Decatur,Gove,Greeley,Jewell,Logan,Norton,Phillips,Rawlins,Republic,Scott,Sheridan,Sherman,Smith,Thomas,Wallace,Wichita;5A>4A:Cloud,Ellis,Graham,Hamilton,Lane,Mitchell,Ness,Osborne,Rooks,Trego',
  },
  KY: { name: 'Kentucky', groups: '4A:*' },
  LA: {
    name: 'Louisiana',
    groups:
      '2A:*;3A:Bienville,Bossier,Caddo,Caldwell,Catahoula,Claiborne,Concordia,De Soto,East Carroll,Franklin,Grant,Jackson,LaSalle,Lincoln,Madison,Morehouse,Natchitoches,Ouachita,Red River,Richland,Sabine,Tensas,Union,Vernon,Webster,West Carroll,Winn',
  },
  ME: { name: 'Maine', groups: '6A:*;7:Aroostook' },
  MD: { name: 'Maryland', groups: '4A:*;4A>5A:Allegany;5A:Garrett' },
  MA: { name: 'Massachusetts', groups: '5A:*' },
  MI: {
    name: 'Michigan',
    groups:
      '5A:*;6A:Alcona,Alger,Alpena,Antrim,Arenac,Benzie,Charlevoix,Cheboygan,Clare,Crawford,Delta,Dickinson,Emmet,Gladwin,Grand Traverse,Iosco,Isabella,Kalkaska,Lake,Leelanau,Manistee,Mason,Mecosta,Menominee,Missaukee,Montmorency,Newaygo,Oceana,Ogemaw,Osceola,Oscoda,Otsego,Presque Isle,Roscommon,Wexford;7>6A:Baraga,Chippewa,Gogebic,Houghton,Iron,Luce,Mackinac,Ontonagon,Schoolcraft;6A>5A:Huron,Sanilac;7:Keweenaw;6A>7:Marquette',
  },
  MN: {
    name: 'Minnesota',
    groups:
      '6A:*;7:Aitkin,Beltrami,Carlton,Cass,Clearwater,Cook,Crow Wing,Hubbard,Itasca,Kittson,Koochiching,Lake,Lake of the Woods,Mahnomen,Marshall,Norman,Pennington,Pine,Polk,Red Lake,Roseau,St. Louis,Wadena;7>6A:Becker,Clay,Grant,Kanabec,Mille Lacs,Otter Tail,Wilkin;6A>5A:Fillmore,Houston,Winona',
  },
  MS: { name: 'Mississippi', groups: '3A:*;3A>2A:George;2A:Hancock,Harrison,Jackson,Pearl River,Stone' },
  MO: {
    name: 'Missouri',
    groups:
      '4A:*;5A:Adair,Andrew,Atchison,Clark,Daviess,DeKalb,Gentry,Grundy,Harrison,Holt,Knox,Lewis,Linn,Livingston,Macon,Marion,Mercer,Nodaway,Pike,Putnam,Ralls,Schuyler,Scotland,Shelby,Sullivan,Worth;5A>4A:Buchanan,Caldwell,Chariton,Clinton;4A>3A:Dunklin,Pemiscot',
  },
  MT: { name: 'Montana', groups: '6B:*' },
  NE: { name: 'Nebraska', groups: '5A:*' },
  NV: { name: 'Nevada', groups: '5B:*;5B>4B:Carson City,Douglas,Esmeralda,Lincoln,Lyon,Mineral,Nye;3B:Clark' },
  NH: { name: 'New Hampshire', groups: '6A:*;5A:Cheshire,Hillsborough,Rockingham,Strafford;6A>5A:Merrimack' },
  NJ: { name: 'New Jersey', groups: '4A:*;5A:Bergen,Hunterdon,Morris,Passaic,Somerset,Sussex,Warren;5A>4A:Mercer' },
  NM: {
    name: 'New Mexico',
    groups:
      '5B:*;4B:Bernalillo,Cibola,Curry,De Baca,Grant,Guadalupe,Lincoln,Quay,Roosevelt,Socorro,Union,Valencia;5B>4B:Catron;3B:Chaves,Doña Ana,Eddy,Hidalgo,Lea,Luna,Otero;4B>3B:Sierra',
  },
  NY: {
    name: 'New York',
    groups:
      '5A:*;6A>5A:Allegany,Broome,Cattaraugus,Schoharie,Schuyler,Steuben,Tompkins,Wyoming;4A:Bronx,Kings,Nassau,New York,Queens,Richmond,Suffolk,Westchester;6A:Chenango,Clinton,Delaware,Essex,Franklin,Fulton,Hamilton,Herkimer,Jefferson,Lewis,Madison,Montgomery,Oneida,Otsego,St. Lawrence,Sullivan,Ulster,Warren',
  },
  NC: {
    name: 'North Carolina',
    groups:
      '3A:*;4A>3A:Alamance,Alexander,Bertie,Caswell,Catawba,Chatham,Cherokee,Clay,Cleveland,Davie,Durham,Forsyth,Franklin,Gates,Granville,Guilford,Halifax,Harnett,Hertford,Iredell,Lee,Lincoln,Nash,Northampton,Orange,Person,Polk,Rockingham,Rutherford,Vance,Wake,Warren,Wilkes;5A:Alleghany,Ashe,Avery,Watauga,Yancey;4A:Buncombe,Burke,Caldwell,Graham,Haywood,Henderson,Jackson,Macon,Madison,McDowell,Stokes,Surry,Swain,Transylvania,Yadkin;5A>4A:Mitchell',
  },
  ND: {
    name: 'North Dakota',
    groups:
      '6A:*;7>6A:Barnes,Cass,Eddy,Foster,Griggs,Kidder,McLean,Mountrail,Sheridan,Steele,Stutsman,Traill,Wells,Williams;7:Benson,Bottineau,Burke,Cavalier,Divide,Grand Forks,McHenry,Nelson,Pembina,Pierce,Ramsey,Renville,Rolette,Towner,Walsh,Ward',
  },
  OH: {
    name: 'Ohio',
    groups:
      '5A:*;4A:Adams,Brown,Clermont,Gallia,Hamilton,Lawrence,Pike,Scioto,Washington;5A>4A:Athens,Butler,Clinton,Fayette,Franklin,Greene,Highland,Hocking,Jackson,Madison,Meigs,Pickaway,Ross,Vinton,Warren',
  },
  OK: {
    name: 'Oklahoma',
    groups:
      '3A:*;3A>4A:Alfalfa,Craig,Delaware,Ellis,Garfield,Grant,Harper,Kay,Major,Nowata,Osage,Ottawa,Washington,Woods,Woodward;4B:Beaver,Cimarron,Texas',
  },
  OR: {
    name: 'Oregon',
    groups:
      '4C:*;5B:Baker,Crook,Deschutes,Gilliam,Grant,Harney,Hood River,Jefferson,Klamath,Lake,Malheur,Morrow,Sherman,Umatilla,Union,Wallowa,Wasco,Wheeler',
  },
  PA: {
    name: 'Pennsylvania',
    groups:
      '5A:*;5A>4A:Adams,Berks,Cumberland,Dauphin,Franklin,Lancaster,Lebanon,Perry;4A:Bucks,Chester,Delaware,Montgomery,Philadelphia,York;6A>5A:Cameron,Clearfield,Elk,McKean,Potter,Susquehanna,Tioga,Wayne',
  },
  RI: { name: 'Rhode Island', groups: '5A:*' },
  SC: { name: 'South Carolina', groups: '3A:*;3A>2A:Beaufort,Jasper' },
  SD: {
    name: 'South Dakota',
    groups:
      '6A:*;5A:Bennett,Bon Homme,Charles Mix,Clay,Douglas,Gregory,Hutchinson,Jackson,Mellette,Todd,Tripp,Union,Yankton;6A>5A:Brule,Haakon,Jones,Lyman,Stanley',
  },
  TN: {
    name: 'Tennessee',
    groups:
      '4A:*;4A>3A:Bedford,Coffee,Davidson,Decatur,Franklin,Gibson,Giles,Grundy,Hamilton,Hickman,Lawrence,Lewis,Lincoln,Marion,Marshall,Maury,Moore,Perry,Rutherford,Wayne,Williamson;3A:Chester,Crockett,Dyer,Fayette,Hardeman,Hardin,Haywood,Henderson,Lauderdale,Madison,McNairy,Shelby,Tipton;3A>4A:Lake',
  },
  TX: {
    name: 'Texas',
    groups:
      '2A:*;3B:Andrews,Baylor,Borden,Brewster,Callahan,Childress,Coke,Coleman,Collingsworth,Concho,Cottle,Crane,Crockett,Crosby,Culberson,Dawson,Dickens,Ector,El Paso,Fisher,Foard,Gaines,Garza,Glasscock,Hall,Hardeman,Haskell,Hemphill,Howard,Hudspeth,Irion,Jeff Davis,Jones,Kent,Kerr,Kimble,King,Knox,Loving,Lubbock,Lynn,Martin,Mason,McCulloch,Menard,Midland,Mitchell,Motley,Nolan,Pecos,Presidio,Reagan,Reeves,Runnels,Schleicher,Scurry,Shackelford,Sterling,Stonewall,Sutton,Taylor,Terrell,Terry,Throckmorton,Tom Green,Upton,Ward,Wheeler,Wilbarger,Winkler;3A:Archer,Blanco,Bowie,Brown,Burnet,Camp,Cass,Clay,Collin,Comanche,Cooke,Delta,Denton,Eastland,Erath,Fannin,Franklin,Gillespie,Grayson,Gregg,Hamilton,Harrison,Henderson,Hood,Hopkins,Hunt,Jack,Kaufman,Kendall,Lamar,Lampasas,Llano,Marion,Mills,Montague,Morris,Nacogdoches,Palo Pinto,Panola,Parker,Rains,Red River,Rockwall,Rusk,Sabine,San Augustine,San Saba,Shelby,Smith,Somervell,Stephens,Titus,Upshur,Van Zandt,Wichita,Wise,Wood,Young;4B:Armstrong,Bailey,Briscoe,Carson,Castro,Cochran,Dallam,Deaf Smith,Donley,Floyd,Gray,Hale,Hansford,Hartley,Hockley,Hutchinson,Lamb,Lipscomb,Moore,Ochiltree,Oldham,Parmer,Potter,Randall,Roberts,Sherman,Swisher,Yoakum;2B:Bandera,Dimmit,Edwards,Frio,Kinney,La Salle,Maverick,Medina,Real,Uvalde,Val Verde,Webb,Zapata,Zavala;2A>1A:Cameron,Hidalgo,Willacy;3A>2A:Dallas,Ellis,Johnson,Navarro,Tarrant',
  },
  UT: {
    name: 'Utah',
    groups: '5B:*;6B>5B:Box Elder,Cache,Carbon;6B:Daggett,Duchesne,Morgan,Rich,Summit,Uintah,Wasatch;3B:Washington',
  },
  VT: { name: 'Vermont', groups: '6A:*' },
  VA: {
    name: 'Virginia',
    groups:
      '4A:*;4A>5A:Alleghany,Bath,Covington city,Highland;4A>3A:Brunswick,Chesapeake city,Emporia city,Franklin,Franklin city,Greensville,Halifax,Hampton city,Isle of Wight,Mecklenburg,Newport News city,Norfolk city,Pittsylvania,Portsmouth city,Southampton,Suffolk city,Surry,Sussex,Virginia Beach city',
  },
  WA: {
    name: 'Washington',
    groups:
      '5B:*;4C>5C:Clallam,Island,Kitsap,San Juan;4C:Clark,Cowlitz,Grays Harbor,Jefferson,King,Lewis,Mason,Pacific,Pierce,Skagit,Snohomish,Thurston,Wahkiakum,Whatcom;6B:Ferry,Pend Oreille,Stevens;6B>5B:Okanogan',
  },
  WV: {
    name: 'West Virginia',
    groups:
      '4A:*;5A:Barbour,Brooke,Grant,Hampshire,Hancock,Hardy,Harrison,Marion,Marshall,Mineral,Monongalia,Ohio,Pendleton,Pocahontas,Preston,Randolph,Taylor,Tucker,Wetzel;5A>4A:Doddridge,Fayette,Greenbrier,Lewis,Nicholas,Raleigh,Summers,Upshur,Webster',
  },
  WI: {
    name: 'Wisconsin',
    groups:
      '6A:*;6A>5A:Adams,Calumet,Columbia,Crawford,Dane,Dodge,Fond du Lac,Grant,Green,Green Lake,Iowa,Jefferson,Juneau,Kenosha,La Crosse,Lafayette,Milwaukee,Monroe,Outagamie,Ozaukee,Racine,Richland,Rock,Sauk,Vernon,Walworth,Washington,Waukesha,Waushara,Winnebago;7>6A:Ashland,Bayfield,Burnett,Douglas,Florence,Forest,Iron,Langlade,Lincoln,Oneida,Price,Sawyer,Taylor,Vilas,Washburn',
  },
  WY: { name: 'Wyoming', groups: '6B:*;5B:Goshen,Platte;6B>5B:Laramie;7:Lincoln,Sublette,Teton' },
} satisfies Record<string, { name: string; groups: string }>;

export type StateCode = keyof typeof STATES;

export const STATE_CODES = Object.keys(STATES) as StateCode[];
