import type { WordList } from './types';

const ER =
	'{e,es,ent,ons,ez,er,ee,ees,ais,ait,aient,ant,erai,eras,era,erons,erez,eront,erais,erait}';
const EUR = '{eur,eurs,euse,euses}';

export const FR_WORDS: WordList = {
	vulgar: [
		// France, Belgium, Switzerland and Africa
		`merd${ER} merd{ique,iques,ier,iers,eux,euse,euses,asse,ouille,ouilles,ouiller,oyer,aille}
		emmerd${ER} emmerd${EUR} emmerd{ante,ants,antes,ement,ements} demerd${ER} demerdard
		{fouille,mange,sac,saca,sous}merde{,s} putain{,s} put{e,es,asse,asses,assier,assiere,erie,inasse}
		filsdepute salop{e,es,s,ard,ards,erie,eries,iaud,iauds,er} salaud{,s}
		conn{ard,ards,arde,ardes,asse,asses,e,es,erie,eries} con{ard,ards,asse,asses} ducon
		encul${ER} encul${EUR} encul{age,ade,erie} enfoir{e,es,ee,ees} empaff{e,es}
		chi{er,e,es,ent,ez,ee,ait,aient,era,erai,ant,ante,ants,antes,asse,asses,otte,ottes,erie,ure,ures,atique}
		chi${EUR} conchier couill{e,es,on,ons,onne,onnes,onner,onnade,onnades,u} cassecouille{,s}
		cul{,s} trouduc{,s,ul,uls} {leche,faux,peigne}cul{,s}
		branl${EUR} branl{ette,ettes,ee} niqu${ER} niqu${EUR} niquetamere
		foutre foutrement foutage foutoir foutaise{,s} jeanfoutre bais${EUR} baisable malbaise{e,es}
		{petasse,pouffiasse,poufiasse,grognasse,radasse,chaudasse,garce,catin,suceuse,suceur}{,s}
		nichon{,s} teub{,s} chibre{,s} zob{,s} zgeg casseburnes partouz{e,es,eur} foufoune{,s}
		batard{,s,e,es} raclure{,s} {tepu,tchoin,tassepe,biatche,roulure,pisseuse}{,s} tringler sucebite`,
		// Québec
		`tabarna{k,c,ck,que,ks,cs,ques,ker,quer,cle} taberna{k,c,ck} tbnk tbk
		caliss{e,es,ent,ez,er,ee,ait,ais} {coliss,decaliss,decriss,contrecaliss,contrecriss,kaliss}${ER} caliss calis coliss kaliss
		criss{,e,es} kriss{e,es} osti{,e,s,es} esti{,e,es} asti{e,es} hosti viarge
		marde{,s} mardeux plotte{,s} guidoune{,s} {mangeux,plein}demarde cross${EUR} moumoune{,s} ciboir cibouere`,
		// Respellings and abbreviations
		`ptn ptain putaing mrde merd conar{,s} connar{,s} konnard{,s} konar{,d}
		enkul{e,es,er} ankul{e,er} ancul{e,es,er} niker niketamere niktamere batar{,s}
		fdp{,s} vtff vtf tagueule balec balek`,
		// Slurs
		`pede{,s} tarlou{ze,se}{,s} tantou{ze,se}{,s} tafiole{,s} fiotte{,s} lopette{,s}
		gouin{e,es,asse,asses} bougn{oul,oule,ouls,oules} bicot{,s} crouille{,s} youp{in,ins,ine,ines}
		youtre{,s} negre{,s} negresse{,s} negrillon{,s,ne} bamboula{,s} chinetoque{,s} chintok{,s}
		nia{k,qu}oue{,s,e} rital{,s} gogole{,s} mongolito{,s}`,
	],
	stems: 'putain connard emmerd tabarnak bougnoul filsdeput saloperie',
	ambiguous: 'con cons bite bites chatte baise baiser bordel gueule foutu branle tapette negro',
	shorthand: 'ntm tg ftg blc',
	names: `chie nique conne conard conar batard negre esti estie ostie osti criss catin enfoires calis marde
		bicot ducon pede gogol zob balek rital plotte`,
};
