import { anyOf } from '../notation';

import type { PhraseList } from './types';

// Without "sale", which before "con" is Spanish: "sale con su madre".
const DEGREE = anyOf(`gros grosse{,s} pauvre{,s} pauv vieux vieille{,s} petit{,e,s,es} ptit{,e,s}
	grand{,s} sacre{,e,s} vrai{,e,s,es} sombre{,s} jeune{,s} parfait{,s} maudit{,e,s,es} foutu{,e,s}`);
const VERY = anyOf('trop tres vraiment tellement completement aussi assez plus moins tous bien si');
const IS = anyOf('est suis etes sont sommes etais etait etaient etre sois soyez ete rend devient');
const CROWD = anyOf('espece especes bande tas tete gueule race ramassis');
const OWNER = anyOf('ma ta sa');
const YOURSELF = anyOf('te vous se');

// Words with an innocent sense that is never said of a person.
const INSULT = anyOf(`tapette{,s} pedale{,s} pd{,s} gogol{,s} triso{,s} mongol{,s,e,ien,iens,ienne}
	attarde{,s,e,es} trainee{,s} ordure{,s} enflure{,s} fumier{,s} pouffe{,s} fif{,s,i} raton{,s}
	macaque{,s} boche{,s} chienne{,s} truie{,s} morue{,s} negro{,s}`);
const PEOPLE =
	anyOf(`arabe{,s} juif{,s} juive{,s} noir{,e,s,es} blanc{,s} gitan{,s,e} rom{,s} chinois
	musulman{,s,e} homo{,s} feuj{,s} beur{,s,ette} race bride{,s}`);

export const FR_PHRASES: PhraseList = {
	insults: [
		// Name-calling
		`un|ce|quel|du|au|le|${DEGREE} [con]`,
		`des|les|ces|quels|aux|de|sales|tous|${DEGREE} [cons]`,
		`${CROWD} de sale? [con]`,
		`${IS} pas|qu? ${VERY}? [con|cons]`,
		`t|tu es pas? ${VERY}? [con]`,
		`trop|vraiment|tellement|completement|aussi [con|cons]`,
		`l air [con|cons]`,

		`un|ce|quel|le|de sale [con]`,
		`sale [con] .`,
		`a la [con]`,
		`[con] comme`,
		`sale|sales|putain|putains de? [${INSULT}|${PEOPLE}]`,
		`cette [chienne|enflure|ordure] de|d voisin{,e}|patron{,ne}|belle|ex|collegue|chef|proprietaire|proprio`,
		`le|aux [negro|negros]`,

		`espece|especes|bande|ramassis de|d ${DEGREE}? [${INSULT}]`,
		`gros|grosse{,s}|maudit{,e,s,es} [tapette{,s}|pedale{,s}|pd{,s}|gogol{,s}|triso{,s}|mongol{,s}|fif{,s}|truie|morue|pouffe]`,
		`es|est|etes|sont qu|que|tous|toutes|vraiment? un|une|des ${DEGREE}? [tapette{,s}|pedale{,s}|pd{,s}|gogol{,s}|trainee{,s}|fif{,s}|pouffe{,s}|fumier{,s}]`,
		`es|etes qu|que|vraiment? un|une|des [chienne{,s}|enflure{,s}|ordure{,s}|attarde{,s,e}|triso{,s}|mongol{,s}]`,
		`ce|ces|cette|les|des [pd|pds|gogol{,s}|fif{,s}|tapettes|negros|pouffe{,s}]`,
		`ce|cette [negro|tapette|trainee]`,
		`pas|dehors de|les [tapettes|pd|pds|fifs|ratons]`,
		`[chienne] de vie`,
		// The body
		`${OWNER}|une|grosse{,s}|petite{,s}|des|la|de|vos|tes [bite|bites]`,
		`leche{,r,z}|bouffe{,r,z}|montre|defonce{,r} moi|lui? la|${OWNER} [chatte]`,
		`la [chatte] a|de ta mere|soeur`,
		`[suce|sucez] moi`,
		`va|allez [sucer]`,
		`ta|vos grande{,s}|sale{,s}? [gueule|gueules|yeule]`,
		`ferme{,r,nt,z} sa|leur|leurs|votre grande? [gueule|gueules|yeule]`,
		`{cass,pet,defonc}{e,er,erai} la|sa|leur [gueule]`,
		`fout|fous|foutent|foutez de ma|notre|sa|la [gueule]`,
		`sale [gueule]`,
		`faire|fait|fais|faites|font|fasse{,nt} bien? [baiser]`,
		`va|allez|aille{,nt}|aller bien|tous? ${YOURSELF} faire [mettre|fourrer|empapaouter|enfiler]`,
		`je|on|j te|vous|les [baise] .|tous|toutes|et`,
		`[baise] ta|vos|sa mere{,s}|soeur|race`,
		`mal [baisee|baisees|baise|baises]`,
		`envie|veux|vais|veut|qu de|a? te|la|me? [baiser] .|avec`,
		`[baise|baisent|baisait] avec`,
		`m|t|s|nous|vous en [branle{,s,nt,z}|calice|torche]`,
		`me|te|se [branle{,s,r,nt}]`,
		`rien a [branler]`,
		`je|on te|vous|leur|lui [pisse]`,
		`taille{,r,z} moi|lui? une|des [pipe|pipes]`,
		`[nik|nike] ta|sa|vos|tes mere{,s}|race|morts`,
		`[baise|baiser|baisait|baisent] ma|ta|sa|mon|ton|son|une|la meilleur{,e}? femme|mari|copine|copain|mec|meuf|ex|secretaire|voisine|collegue|autre|amie|maitresse`,
		`m|nous a|as|ont bien? [baise|baisee|baises]`,
		`qu a [baiser]`,
		`${OWNER}|grosse|petite [bitte]`,
		`suce{,r,z} moi? ma|la|sa [queue]`,
		`casse{,s,z,nt,r} les [roustons|roubignoles] .|avec`,
		// Oaths
		`.|mais|oh|ah|et|quel|putain [bordel]`,
		`moi|nous|toi|vous|pas|rien|marre|assez|plus|quoi|pourquoi|ca|suffit|fois [bordel]`,
		`[bordel] de merde|dieu|cul|vie`,
		`est|quoi|fout|foutu|foutent le|ce [bordel]`,
		`[putin] de merde|vie|journee|boulot`,
		`[fous|foutez] moi|nous? le|la camp|paix`,
		`[hostie|calice|ciboire|tabernacle|sacrament|calvaire|christ|crist] de|d cave{,s}|marde|con{,ne,s}|epais{,se}|niaiseu{x,se}|chien{,ne}|folle|moron{,s}|imbecile|colon|tabarnak|calisse|crisse|osti|char|boss|voisin{,e}|trou|gros`,
		`${VERY}|alors|mais|. [tg] .|toi|sale|connard`,
		`. [ntm] .|toi|sale|fdp`,
		`mon|ton|son [con] de|d`,
		`ce [fumier] de|d|m|a|qui`,
		`fils|fille de [chienne|pd|trainee]`,
		`cette [chienne] m? a couche|vole|pique|detruit|trahi{,e}|trompe`,
		`vrai|gros|sacre|beau [bordel]`,
		`les [pedales] n|sont|dehors|iront`,
		`degage{,z}|toi|sale .? [pd]`,
		`les|mes|tes|casse [burnes]`,
		`[hostie|calice|ciboire] de job`,
	],
	innocent: [
		`pique|piques|pic [niqu{e,es,er,ent,ons,ez,ait,ais,aient,ant,era,erai,erons,eront,eur,eurs}]`,
		`[cul|culs] de sac{,s}|jatte|lampe|bouteille|poule|four|basse`,
		`[cul] sec`,
		`neige|gravier|sable|craie|pneu|frein|porte|plancher|parquet|genou|givre|qui|ca [crisse]`,
		`[crisse] sous|des`,
		`[criss] cross{,ed,es,ing}`,
		`l|sainte|une [ostie] .|et|a|pour|consacree|sainte`,
		`chien{,s,ne}|chiot|enfant{,s}|fils|fille|pain|ne|nee [batard{,s,e,es}]`,
		`[batard] n entrera`,
		`cap [negre]`,
		`[retard|retards] de|d|mental|scolaire`,
		`[trainee|trainees] de|blanche|lumineuse`,
		`[tapette|tapettes] a mouche{,s}|souris`,
		`[pedale|pedales|enflure|enflures] de|du|d|au|aux|a|des`,
		`le|me|te|les|se|todo|que|y|vomito|liquido|humo sale [negro]`,
		`sales [trainee|trainees]`,
		`linge|eau|sol|mur|vetements|mains sale|sales [noir{,e,s,es}|blanc{,s}]`,
		`[batard|batarde] de berger|labrador|chien|caniche`,
		`vous ne? [putes]`,
		`el|al|del|un|mi|la [csm|ctm]`,

		`taux|dosage de [tg]`,
		`ma|sa|mes|ses|la|les|anti [tg]`,
		`[ntm] lung{,s}|infection|disease|pulmonaire`,
		`[fdp] tendon`,
		`[pede|pedes] a|ao|por|para deus|senhor|mim|nos|ele|ela`,
		`[cull{,s}|culotte{,e}|nommames|putte|puttee|puttees|peedee|callis]`,
		`. [chie|esti|estie|criss|conard] is|has|was|needs|esta|tiene|est|a`,
		`p|mes|tes|ses|les|nos|vos|des|ces|deux|trois|pauvres [tits]`,
		`your|his|thy|by|amazing|of|s|ta|rends [garce]`,
		`[baise|baiser] la|le|les|l|ta|tes|sa|son|ses croix|crucifix|main{,s}|pieds|front|icone|relique{,s}`,
		`[baise|baiser] avec amour|ferveur|tendresse|respect|devotion`,
		`la|une|sa|ma [douche]`,
	],
};
